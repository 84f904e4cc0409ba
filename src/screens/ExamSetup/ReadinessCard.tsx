import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadinessBar } from '../../components/study/ReadinessBar';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Label, type LabelProps } from '../../components/ui/Label';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { sumOf } from '../../domain/lists';
import { nextTicket } from '../../domain/progress/nextStep';
import {
  examStages,
  PASSES_TO_BE_READY,
  readinessOf,
  type Overview,
  type Stage,
} from '../../domain/progress/readiness';
import { useStack } from '../../hooks/routes';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { size } from '../../theme/tokens';

interface ConditionProps extends LabelProps {
  testID: string;
  isMet: boolean;
  onPress(): void;
}

function Condition({ isMet, onPress, testID, ...texts }: ConditionProps): ReactElement {
  const { isCramped } = useTheme();
  const content = (
    <>
      <Icon name={isMet ? 'right' : 'open'} color={isMet ? 'success' : 'outline'} size={24} />
      <View style={layout.fill}>
        <Label {...texts} />
      </View>
    </>
  );
  return isMet ? (
    <View accessible testID={testID} style={[layout.row, styles.met]}>
      {content}
    </View>
  ) : (
    <Tappable testID={testID} onPress={onPress} style={layout.row}>
      {content}
      {!isCramped && <Icon name="forward" color="muted" />}
    </Tappable>
  );
}

function describeShaky(pool: Stage[], t: TFunction): string {
  const [listed, due] = [sumOf(pool, 'mistakes'), sumOf(pool, 'dueRechecks')];
  const counts = { listed, due, unlisted: sumOf(pool, 'shaky') - listed - due };
  return (['listed', 'due', 'unlisted'] as const)
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`readiness.firm.${kind}`, { size: counts[kind] }))
    .join(', ');
}

/** The three conditions. Each that is not met leads to the work that it lacks. */
export function ReadinessCard({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const startQuiz = useStartQuiz();
  const readiness = readinessOf(overview);
  const pool = examStages(overview.stages);
  const hasListed = sumOf(pool, 'mistakes') + sumOf(pool, 'dueRechecks') > 0;
  const ticket = nextTicket(overview.tickets);
  const lacking = {
    seen: {
      detail: t('readiness.seen.left', { size: readiness.unseen }),
      onPress: () => stack.navigate('Training'),
    },
    firm: {
      detail: describeShaky(pool, t),
      onPress: () => stack.navigate(hasListed ? 'Mistakes' : 'Training'),
    },
    passed: {
      detail: t('readiness.passed.left', {
        part: overview.passesInARow,
        whole: PASSES_TO_BE_READY,
      }),
      onPress: () =>
        startQuiz(ticket ? { kind: 'ticket', number: ticket.number } : { kind: 'exam' }),
    },
  };
  return (
    <Card testID="readiness">
      <View style={layout.spread}>
        <Text
          role="heading"
          variant="strong"
          color={readiness.isReady ? 'success' : 'text'}
          style={layout.shrink}
        >
          {t(
            readiness.isReady
              ? 'readiness.ready'
              : `readiness.${readiness.isNearlyReady ? 'nearlyReady' : 'notReady'}`,
          )}
        </Text>
        <Text testID="readiness-figure" variant="small" color="muted">
          {t('common.outOf', { part: readiness.known, whole: readiness.total })}
        </Text>
      </View>
      <ReadinessBar readiness={readiness} />
      {(['seen', 'firm', 'passed'] as const).map(name => (
        <Condition
          key={name}
          testID={`condition-${name}`}
          isMet={readiness.conditions[name]}
          label={t(`readiness.${name}.label`)}
          detail={readiness.conditions[name] ? t(`readiness.${name}.met`) : lacking[name].detail}
          onPress={lacking[name].onPress}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  met: { minHeight: size.touch },
});
