import type { ReactElement } from 'react';
import { countQuestions, type TopicSummary } from '../../domain/bank/question';
import { idsOf } from '../../domain/lists';
import { useTexts } from '../../i18n/texts';
import { CheckCard } from '../ui/CheckCard';

interface Props {
  topics: TopicSummary[];
  chosenIds: string[];
  onChange(chosenIds: string[]): void;
}

export function TopicPicker({ topics, chosenIds, onChange }: Props): ReactElement {
  const { t } = useTexts();
  return (
    <>
      <CheckCard
        testID="all-topics"
        label={t('picker.all')}
        detail={t('common.questions', { count: countQuestions(topics) })}
        isChecked={topics.every(({ id }) => chosenIds.includes(id))}
        onChange={isChecked => onChange(isChecked ? idsOf(topics) : [])}
      />
      {topics.map(({ id, title, extra, questionCount }) => {
        const size = t('common.questions', { count: questionCount });
        return (
          <CheckCard
            key={id}
            testID={`topic-${id}`}
            label={title}
            detail={extra ? `${size} · ${t('common.beyondList')}` : size}
            isChecked={chosenIds.includes(id)}
            onChange={isChecked =>
              onChange(isChecked ? [...chosenIds, id] : chosenIds.filter(other => other !== id))
            }
          />
        );
      })}
    </>
  );
}
