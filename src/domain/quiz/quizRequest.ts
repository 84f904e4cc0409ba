import { idsOf } from '../lists';

export type Mode = 'exam' | 'training' | 'marathon' | 'topics' | 'mistakes' | 'favourites';

/** Which of the user's mistakes a round covers. */
export type RoundScope =
  | { by: 'all' }
  | { by: 'hardest' }
  | { by: 'topic'; topicId: string }
  | { by: 'provision'; provisionId: string | null }
  | { by: 'questions'; questionIds: string[] };

/** What the user asked for. Attempts store it for Retry, so a changed shape needs a migration. */
export type QuizRequest =
  | { kind: 'exam' }
  | { kind: 'ticket'; number: number }
  | { kind: 'stage'; topicId: string }
  | { kind: 'marathon'; topicIds: string[]; count: number; shuffle: boolean }
  | { kind: 'topics'; topicIds: string[] }
  | { kind: 'favourites' }
  | { kind: 'round'; scope: RoundScope }
  | { kind: 'recheck' }
  | { kind: 'set'; mode: Mode; questionIds: string[] };

export function modeOf(request: QuizRequest): Mode {
  switch (request.kind) {
    case 'ticket':
      return 'exam';
    case 'stage':
      return 'training';
    case 'round':
    case 'recheck':
      return 'mistakes';
    case 'set':
      return request.mode;
    default:
      return request.kind;
  }
}

/** A study mode reveals each verdict at once. The others, the test modes, wait for the end. */
export function isStudyMode(mode: Mode): boolean {
  return mode === 'training' || mode === 'mistakes';
}

export function roundOver(questionIds: string[]): QuizRequest {
  return { kind: 'round', scope: { by: 'questions', questionIds } };
}

export function trainingOver(questions: { id: string }[]): QuizRequest {
  return { kind: 'set', mode: 'training', questionIds: idsOf(questions) };
}
