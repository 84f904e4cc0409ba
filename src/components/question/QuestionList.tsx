import type { ReactElement } from 'react';
import type { ListedQuestion } from '../../domain/bank/question';
import { UNSEEN } from '../../domain/progress/progress';
import { useMarks, useSetStar } from '../../hooks/queries/marks';
import { useStandings } from '../../hooks/queries/progress';
import { useTopics } from '../../hooks/queries/topics';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { List, type ListSlots } from '../layout/List';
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
}: Props): ReactElement {
  const marks = useMarks().data;
  const standings = useStandings().data;
  const topics = useTopics().data;
  const setStar = useSetStar(isKeptByStars);
  const open = useOpenQuestion(questions);
  return (
    <List
      {...rest}
      items={questions}
      renderItem={question => (
        <QuestionRow
          question={question}
          standing={standings?.get(question.id) ?? UNSEEN}
          isBeyondExam={topics?.find(({ id }) => id === question.topicId)?.extra ?? false}
          isStarred={marks?.starredIds.has(question.id) ?? false}
          note={marks?.notes.get(question.id)}
          showsAnswer={showsAnswers}
          onOpen={open}
          onStar={setStar}
        />
      )}
    />
  );
}
