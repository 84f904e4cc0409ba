import type { LawReference } from '../law/law';
import type { Progress } from '../progress/progress';
import type { Question, Topic } from './schema';

/** A question with all that is shown around it. */
export interface FullQuestion extends Question {
  retired: boolean;
  topicTitle: string;
  /** A data URL. It is null when there is no image, or when the bank lacks the one named. */
  image: string | null;
  law: LawReference | null;
  progress: Progress;
}

/** A question as a row of a list. */
export type ListedQuestion = Pick<Question, 'id' | 'topicId' | 'number' | 'label' | 'text'>;

export interface SearchableQuestion extends ListedQuestion {
  searchText: string;
}

export interface TopicSummary extends Pick<Topic, 'id' | 'title' | 'extra'> {
  questionCount: number;
}

export interface Stage extends TopicSummary {
  /** How many of its questions were last answered correctly. */
  learnedCount: number;
}

export function countQuestions(topics: TopicSummary[]): number {
  return topics.reduce((sum, topic) => sum + topic.questionCount, 0);
}

export function labelOf({ label, number }: Pick<Question, 'label' | 'number'>): string {
  return label ?? String(number);
}

export function rightTextOf({ options, correctIndex }: Question): string {
  return options[correctIndex] ?? '';
}
