import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import type { Provision } from '../../domain/bank/schema';
import { useReadMarks } from '../../hooks/queries/law';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';

export function ReadingProgress({ mustRead }: { mustRead: Provision[] }): ReactElement {
  const { t } = useTexts();
  const readIds = useReadMarks().data;
  const part = mustRead.filter(({ id }) => readIds?.has(id)).length;
  return (
    <Banner>
      <View style={layout.spread}>
        <Text variant="label" color="onBanner" style={layout.shrink}>
          {t('law.readBeforeExam')}
        </Text>
        <Text variant="small" color="onBanner">
          {t('common.outOf', { part, whole: mustRead.length })}
        </Text>
      </View>
      <ProgressBar share={part / mustRead.length} track="bannerTrack" />
    </Banner>
  );
}
