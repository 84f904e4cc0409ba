import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { clampMarathonCount } from '../../domain/quiz/marathon';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

const LEAP = 10;

interface Props {
  count: number;
  pool: number;
  onChange(count: number): void;
}

export function CountStepper({ count, pool, onChange }: Props): ReactElement {
  const { t } = useTexts();

  function renderStep(id: string, label: string, wanted: number, name?: string): ReactElement {
    const target = clampMarathonCount(wanted, pool);
    return (
      <Button
        testID={`count-${id}`}
        kind="secondary"
        isSmall
        label={label}
        aria-label={name}
        // At its limit a step must not move a wish that the pool hides.
        onPress={() => target !== count && onChange(target)}
        style={styles.step}
      />
    );
  }

  return (
    <View role="group" aria-label={t('marathon.count')} style={styles.row}>
      {renderStep('less-10', `−${LEAP}`, count - LEAP)}
      {renderStep('less', '−', count - 1, t('marathon.fewer'))}
      <View accessible style={styles.count}>
        <Text testID="count" variant="header">
          {count}
        </Text>
        <Text variant="caption" color="muted">
          {t('marathon.ofPool', { pool })}
        </Text>
      </View>
      {renderStep('more', '+', count + 1, t('marathon.more'))}
      {renderStep('more-10', `+${LEAP}`, count + LEAP)}
      {renderStep('max', t('marathon.everything'), pool)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  step: { flexGrow: 1, paddingHorizontal: space.xs },
  count: { flexGrow: 1, alignItems: 'center' },
});
