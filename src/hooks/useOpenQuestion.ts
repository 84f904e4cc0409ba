import { useEffect, useRef } from 'react';
import { idsOf } from '../domain/lists';
import { useStack } from './routes';

/** Opens Question Detail within a list. The function stays the same, so no row redraws for it. */
export function useOpenQuestion(listed: { id: string }[]): (questionId: string) => void {
  const stack = useStack();
  const latest = useRef(listed);
  useEffect(() => {
    latest.current = listed;
  });
  return questionId =>
    stack.navigate('QuestionDetail', { questionId, listedIds: idsOf(latest.current) });
}
