import type { LawReference } from '../law/law';
import { sumOf } from '../lists';
import type { Question, Term, Topic } from './schema';

/** A question with all that is shown around it. */
export interface FullQuestion extends Question {
  retired: boolean;
  topicTitle: string;
  /** A data URL. It is null when there is no image, or when the bank lacks the one named. */
  image: string | null;
  law: LawReference | null;
  terms: Pick<Term, 'term' | 'meaning'>[];
}

/** A question as a row of a list. */
export type ListedQuestion = Pick<Question, 'id' | 'topicId' | 'number' | 'label' | 'text'>;

export interface TopicSummary extends Pick<Topic, 'id' | 'title' | 'extra'> {
  questionCount: number;
}

export function countQuestions(topics: TopicSummary[]): number {
  return sumOf(topics, 'questionCount');
}

export function countChosen(topics: TopicSummary[] | undefined, chosenIds: string[]): number {
  return countQuestions(topics?.filter(({ id }) => chosenIds.includes(id)) ?? []);
}

export function labelOf({ label, number }: Pick<Question, 'label' | 'number'>): string {
  return label ?? String(number);
}
