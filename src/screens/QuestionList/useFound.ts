import type { ListedQuestion } from '../../domain/bank/question';
import { findQuestions } from '../../domain/search/questionSearch';
import { fold } from '../../domain/search/words';
import { useMarks } from '../../hooks/queries/marks';
import { useStandings } from '../../hooks/queries/progress';
import type { Filter } from './Filters';

function useFiltered(pool: ListedQuestion[], { topic, state }: Filter): ListedQuestion[] {
  const notes = useMarks().data?.notes;
  const standings = useStandings().data;
  const isIn = {
    new: (id: string) => (standings?.get(id)?.lastResult ?? 'none') === 'none',
    missed: (id: string) => standings?.get(id)?.wasMissed,
    noted: (id: string) => notes?.has(id),
  };
  const ofTopic = topic.startsWith('topic-')
    ? pool.filter(({ topicId }) => topic === `topic-${topicId}`)
    : pool;
  return state ? ofTopic.filter(({ id }) => isIn[state](id)) : ofTopic;
}

/** The questions that pass the filter and, in either wording or their note, hold the query. */
export function useFound(
  pool: ListedQuestion[],
  filter: Filter,
  query: string,
  texts: Map<string, string> | undefined,
): ListedQuestion[] {
  const filtered = useFiltered(pool, filter);
  const notes = useMarks().data?.notes;
  if (!texts) {
    return filtered;
  }
  return findQuestions(filtered, query, ({ id }) => {
    const [text = '', note] = [texts.get(id), notes?.get(id)];
    return note === undefined ? text : `${text} ${fold(note)}`;
  });
}
