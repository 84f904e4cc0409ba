import type { ReactNode } from 'react';
import type { ListedQuestion } from '../../domain/bank/question';
import { UNSEEN } from '../../domain/progress/progress';
import { useMarks, useSetStar } from '../../hooks/queries/marks';
import { useStandings } from '../../hooks/queries/progress';
import { useTopics } from '../../hooks/queries/topics';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { List, type ListSlots } from '../layout/List';
import { ReadFailure } from '../layout/Loaded';
import { QuestionRow } from './QuestionRow';

interface Props extends ListSlots {
  questions: ListedQuestion[];
  showsAnswers?: boolean;
  /** Whether a row can leave the list when its star is taken off. */
  isKeptByStars?: boolean;
}

/** Questions with their state, stars and notes. A row opens Question Detail. */
export function QuestionList({
  questions,
  showsAnswers = false,
  isKeptByStars = false,
  ...rest
}: Props): ReactNode {
  const reads = [useMarks(), useStandings(), useTopics()] as const;
  const [{ data: marks }, { data: standings }, { data: topics }] = reads;
  const setStar = useSetStar(isKeptByStars);
  const open = useOpenQuestion(questions);
  const failed = reads.find(read => read.error);
  if (failed || !marks || !standings || !topics) {
    return failed && <ReadFailure query={failed} />;
  }
  return (
    <List
      {...rest}
      items={questions}
      renderItem={question => (
        <QuestionRow
          question={question}
          standing={standings.get(question.id) ?? UNSEEN}
          isBeyondExam={topics.find(({ id }) => id === question.topicId)?.extra ?? false}
          isStarred={marks.starredIds.has(question.id)}
          note={marks.notes.get(question.id)}
          showsAnswer={showsAnswers}
          onOpen={open}
          onStar={setStar}
        />
      )}
    />
  );
}
