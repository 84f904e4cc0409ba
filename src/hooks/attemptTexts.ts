import type { TFunction } from 'i18next';
import { ticketOf, type Attempt } from '../domain/quiz/attempt';

/** Such as "Ticket 6" or "Training". */
export function nameOf(attempt: Attempt, t: TFunction): string {
  const number = ticketOf(attempt);
  if (number !== null) {
    return t('exam.ticket', { number });
  }
  return t(`modes.${attempt.request.kind === 'recheck' ? 'recheck' : attempt.mode}`);
}

export function describePaused(attempt: Attempt, t: TFunction): string {
  const { answers, total } = attempt;
  return `${nameOf(attempt, t)} · ${t('result.answered', { part: answers.size, whole: total })}`;
}
