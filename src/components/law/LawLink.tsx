import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isWebLink, siteName } from '../../domain/bank/link';
import { useRuntime } from '../../hooks/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { size } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  url: string;
  isOfficial?: boolean;
  /** The place to look for, where the link cannot lead straight to it. */
  citation?: string;
}

function Unopened({ url }: { url: string }): ReactNode {
  const { t } = useTexts();
  useAnnouncement(t('law.openFailed'));
  return (
    <View role="alert" style={layout.lines}>
      <Text variant="caption" color="danger">
        {t('law.openFailed')}
      </Text>
      <Text selectable isVerbatim variant="small">
        {url}
      </Text>
    </View>
  );
}

/** Every link out of the app. It opens in the system's browser. */
export function LawLink({ url, isOfficial = false, citation }: Props): ReactNode {
  const { t } = useTexts();
  const { services, connection } = useRuntime();
  const isOnline = useStore(connection, state => state.isOnline);
  const [failedUrl, setFailedUrl] = useState<string>();
  const reach = citation === undefined ? 'page' : 'wholeAct';
  const site = siteName(url);
  const testID = isOfficial ? 'official-link' : 'law-link';

  async function open(): Promise<void> {
    const isOpened =
      isWebLink(url) &&
      (await services.openLink(url).then(
        () => true,
        () => false,
      ));
    setFailedUrl(isOpened ? undefined : url);
  }

  if (!isOnline) {
    // The official link stands beside the main one, which says this for both.
    return (
      !isOfficial && (
        <View style={[layout.tightRow, styles.offline]}>
          <Icon name="offline" color="muted" />
          <View style={layout.fill}>
            <Text variant="tag" color="muted">
              {t('law.linkTo', { site })}
            </Text>
            <Text testID={testID} variant="caption" color="muted">
              {t('law.offline')}
            </Text>
          </View>
        </View>
      )
    );
  }
  return (
    <>
      <Button
        testID={testID}
        role="link"
        kind="secondary"
        isSmall
        icon="external"
        label={t(`law.open.${isOfficial ? 'official' : reach}`, { site })}
        onPress={open}
      />
      {citation !== undefined && (
        <Text testID="law-link-hint" variant="caption" color="muted" style={layout.centredText}>
          {t('law.lookFor', { citation })}
        </Text>
      )}
      {failedUrl === url && <Unopened url={url} />}
    </>
  );
}

const styles = StyleSheet.create({
  offline: { minHeight: size.touch },
});
