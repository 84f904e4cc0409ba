import type { TopicSummary } from '../bank/question';
import type { LawReference } from '../law/law';
import type { RoundScope } from '../quiz/quizRequest';
import type { Progress } from './progress';

export const SHORT_ROUND = 20;

export interface Mistake extends Pick<
  Progress,
  'correctStreak' | 'lastWrongText' | 'lastWrongWording'
> {
  id: string;
  /** In the wording that was last missed. */
  text: string;
  topicId: string;
  provisionId: string | null;
  /** The question's place in the bank. */
  position: number;
  misses: number;
}

export type MistakeView = 'hardest' | 'topic' | 'law';

export interface MistakeGroup {
  scope: RoundScope;
  mistakes: Mistake[];
  topic?: TopicSummary;
  law?: LawReference;
}

export interface MistakeBook {
  mistakes: Mistake[];
  topics: TopicSummary[];
  references: LawReference[];
}

function hardestFirst(mistakes: Mistake[]): Mistake[] {
  return [...mistakes].sort(
    (a, b) => b.misses - a.misses || a.correctStreak - b.correctStreak || a.position - b.position,
  );
}

export function inScope(mistakes: Mistake[], scope: RoundScope): Mistake[] {
  switch (scope.by) {
    case 'all':
      return mistakes;
    case 'hardest':
      return hardestFirst(mistakes).slice(0, SHORT_ROUND);
    case 'topic':
      return mistakes.filter(({ topicId }) => topicId === scope.topicId);
    case 'provision':
      return mistakes.filter(({ provisionId }) => provisionId === scope.provisionId);
    case 'questions': {
      const wanted = new Set(scope.questionIds);
      return mistakes.filter(({ id }) => wanted.has(id));
    }
  }
}

/** Groups follow the bank's order, and the hardest mistakes lead within each. */
export function groupMistakes(book: MistakeBook, view: MistakeView): MistakeGroup[] {
  const sorted = hardestFirst(book.mistakes);
  const groupOf = (scope: RoundScope): MistakeGroup => ({
    scope,
    mistakes: inScope(sorted, scope),
  });
  const groupings: Record<MistakeView, () => MistakeGroup[]> = {
    hardest: () => [groupOf({ by: 'all' })],
    topic: () =>
      book.topics.map(topic => ({ topic, ...groupOf({ by: 'topic', topicId: topic.id }) })),
    law: () =>
      [...book.references, undefined].map(law => ({
        law,
        ...groupOf({ by: 'provision', provisionId: law?.provision?.id ?? null }),
      })),
  };
  return groupings[view]().filter(group => group.mistakes.length > 0);
}
