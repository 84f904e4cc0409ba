import { useCallback, type ReactElement } from 'react';
import type { ListedQuestion } from '../../domain/bank/question';
import { useMarks, useSetStar } from '../../hooks/queries/marks';
import { useStack } from '../../hooks/routes';
import { List, type ListSlots } from '../layout/List';
import { QuestionRow } from './QuestionRow';

interface Props extends ListSlots {
  questions: ListedQuestion[];
}

/** Questions with their stars and notes. A row opens Question Detail. */
export function QuestionList({ questions, ...rest }: Props): ReactElement {
  const stack = useStack();
  const marks = useMarks().data;
  const setStar = useSetStar();
  const open = useCallback(
    (questionId: string) => stack.navigate('QuestionDetail', { questionId }),
    [stack],
  );
  const renderItem = useCallback(
    (question: ListedQuestion) => (
      <QuestionRow
        question={question}
        isStarred={marks?.starredIds.has(question.id) ?? false}
        note={marks?.notes.get(question.id)}
        onOpen={open}
        onStar={setStar}
      />
    ),
    [marks, open, setStar],
  );
  return <List {...rest} items={questions} renderItem={renderItem} firstRows={4} />;
}
