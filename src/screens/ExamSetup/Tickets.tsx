import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { nextTicket } from '../../domain/progress/nextStep';
import type { MarkedTicket } from '../../domain/progress/readiness';
import type { QuizRequest } from '../../domain/quiz/quizRequest';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';

const LEAST_WIDTH = 52;

function TicketCell({
  number,
  passed,
  isNext,
  onStart,
}: MarkedTicket & { isNext: boolean; onStart(request: QuizRequest): void }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const mark = passed ? 'passed' : 'failed';
  return (
    <Tappable
      testID={`ticket-${number}`}
      aria-label={t(passed === null ? 'exam.ticket' : `exam.ticketMarks.${mark}`, { number })}
      onPress={() => onStart({ kind: 'ticket', number })}
      style={[styles.ticket, passed !== null && styles[mark], isNext && styles.next]}
    >
      <Text variant="strong">{number}</Text>
      {passed !== null && (
        <Icon name={passed ? 'check' : 'close'} color={passed ? 'success' : 'danger'} size={14} />
      )}
    </Tappable>
  );
}

export function Tickets({ tickets }: { tickets: MarkedTicket[] }): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  const next = nextTicket(tickets);
  return (
    <>
      <Heading>{t('exam.tickets')}</Heading>
      <View style={useStyles().grid}>
        {tickets.map(ticket => (
          <TicketCell
            {...ticket}
            key={ticket.number}
            isNext={ticket === next}
            onStart={startQuiz}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('exam.ticketsAreOurs')}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colors, columnWidth }) => {
  const gap = 6;
  const row = columnWidth - 2 * space.md + gap;
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap },
    ticket: {
      width: Math.floor(row / Math.floor(row / LEAST_WIDTH)) - gap,
      minHeight: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
    passed: { backgroundColor: colors.successSoft },
    failed: { backgroundColor: colors.dangerSoft },
    next: { borderWidth: 2, borderColor: colors.selected },
  };
});
