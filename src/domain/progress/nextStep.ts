import { countQuestions } from '../bank/question';
import { sumOf } from '../lists';
import type { Attempt } from '../quiz/attempt';
import type { QuizRequest } from '../quiz/quizRequest';
import { SHORT_ROUND } from './mistakes';
import {
  examStages,
  isUnfinished,
  unseenIn,
  type MarkedTicket,
  type Overview,
  type Stage,
} from './readiness';

export type NextStep =
  | { kind: 'resume'; attempt: Attempt }
  | { kind: 'recheck'; request: QuizRequest; count: number; due: number }
  | { kind: 'mistakes'; request: QuizRequest; count: number; halfCleared: number }
  | { kind: 'stage'; request: QuizRequest; stage: Stage; number: number; isFirstEver: boolean }
  | { kind: 'ticket'; request: QuizRequest; number: number; passed: number; total: number }
  | { kind: 'reading'; provisionId: string; count: number }
  | { kind: 'exam'; request: QuizRequest };

function repairStep({ stages }: Overview): NextStep | undefined {
  const [due, count] = [sumOf(stages, 'dueRechecks'), sumOf(stages, 'mistakes')];
  if (due > 0) {
    return {
      kind: 'recheck',
      request: { kind: 'recheck' },
      count: Math.min(due, SHORT_ROUND),
      due,
    };
  }
  if (count > 0) {
    const request: QuizRequest = { kind: 'round', scope: { by: 'all' } };
    return { kind: 'mistakes', request, count, halfCleared: sumOf(stages, 'halfCleared') };
  }
}

export function nextStage(stages: Stage[]): Stage | undefined {
  return examStages(stages).find(isUnfinished);
}

function stageStep({ stages }: Overview): NextStep | undefined {
  const stage = nextStage(stages);
  return (
    stage && {
      kind: 'stage',
      request: { kind: 'stage', topicId: stage.id },
      stage,
      number: stages.indexOf(stage) + 1,
      isFirstEver: unseenIn(stages) === countQuestions(stages),
    }
  );
}

export function nextTicket(tickets: MarkedTicket[]): MarkedTicket | undefined {
  return tickets.find(ticket => !ticket.passed);
}

function ticketStep({ tickets }: Overview): NextStep | undefined {
  const ticket = nextTicket(tickets);
  return (
    ticket && {
      kind: 'ticket',
      request: { kind: 'ticket', number: ticket.number },
      number: ticket.number,
      passed: tickets.filter(({ passed }) => passed).length,
      total: tickets.length,
    }
  );
}

function readingStep({ firstUnreadId: provisionId, unreadCount }: Overview): NextStep | undefined {
  return provisionId ? { kind: 'reading', provisionId, count: unreadCount } : undefined;
}

export function nextStepOf(overview: Overview, paused: Attempt | null): NextStep {
  if (paused) {
    return { kind: 'resume', attempt: paused };
  }

  return (
    repairStep(overview) ??
    stageStep(overview) ??
    ticketStep(overview) ??
    readingStep(overview) ?? {
      kind: 'exam',
      request: { kind: 'exam' },
    }
  );
}
