import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadinessLine } from '../../components/study/ReadinessBar';
import { TappableCard } from '../../components/ui/Card';
import { Disc } from '../../components/ui/Disc';
import { Text } from '../../components/ui/Text';
import type { Readiness } from '../../domain/progress/readiness';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';

const LEGEND = [
  ['known', 'success'],
  ['shaky', 'mark'],
  ['unseen', 'line'],
] as const;

export function ReadinessSummary({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTexts();
  const { colors } = useTheme();
  const stack = useStack();
  return (
    <TappableCard testID="open-readiness" onPress={() => stack.navigate('ExamSetup')}>
      {readiness.isReady && (
        <View style={layout.row}>
          <Disc icon="celebrate" />
          <Text variant="header" color="success" style={layout.fill}>
            {t('readiness.ready')}
          </Text>
        </View>
      )}
      <ReadinessLine readiness={readiness} />
      <View style={layout.spread}>
        {LEGEND.map(([part, color]) => (
          <View key={part} style={styles.key}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="muted">
              {t(`readiness.legend.${part}`, { size: readiness[part] })}
            </Text>
          </View>
        ))}
      </View>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
