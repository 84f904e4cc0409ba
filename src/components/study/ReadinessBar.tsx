import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PASSES_TO_BE_READY, type Readiness } from '../../domain/progress/readiness';
import { useTexts } from '../../i18n/texts';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  readiness: Readiness;
  isOnBanner?: boolean;
}

/** The exam's questions: known, then shaky, then new. The text beside it gives the figures. */
export function ReadinessBar({ readiness, isOnBanner = false }: Props): ReactElement {
  const { colors } = useTheme();
  const { known, shaky, unseen } = readiness;
  const parts: [number, ColorName][] = [
    [known, isOnBanner ? 'bannerSuccess' : 'success'],
    [shaky, 'mark'],
    [unseen, isOnBanner ? 'bannerTrack' : 'line'],
  ];
  return (
    <View testID="readiness-bar" aria-hidden style={styles.bar}>
      {parts.map(([flexGrow, color]) => (
        <View key={color} style={{ flexGrow, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

/** The bar under its name and figure, for a card that leads to the whole of it. */
export function ReadinessLine({ readiness, isOnBanner = false }: Props): ReactElement {
  const { t } = useTexts();
  // A full bar must not pass for readiness.
  const lacksOnlyPasses = readiness.known === readiness.total && !readiness.isReady;
  const color = isOnBanner ? 'onBanner' : 'text';
  return (
    <>
      <View style={layout.spread}>
        <Text variant="label" color={color} style={layout.shrink}>
          {lacksOnlyPasses
            ? t('readiness.passes', { part: readiness.passes, whole: PASSES_TO_BE_READY })
            : t('readiness.title')}
        </Text>
        <View style={styles.figure}>
          <Text testID="readiness-figure" variant="small" color={color}>
            {t('common.outOf', { part: readiness.known, whole: readiness.total })}
          </Text>
          <Icon name="forward" color={color} size={16} />
        </View>
      </View>
      <ReadinessBar readiness={readiness} isOnBanner={isOnBanner} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 8, borderRadius: radius.sm, overflow: 'hidden' },
  figure: { flexDirection: 'row', alignItems: 'center' },
});
