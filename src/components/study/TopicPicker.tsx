import type { ReactElement } from 'react';
import { countQuestions, type TopicSummary } from '../../domain/bank/question';
import { useTexts } from '../../i18n/texts';
import { CheckCard } from '../ui/CheckCard';

interface Props {
  topics: TopicSummary[];
  chosen: TopicSummary[];
  onChange(chosen: TopicSummary[]): void;
}

export function TopicPicker({ topics, chosen, onChange }: Props): ReactElement {
  const { t } = useTexts();
  return (
    <>
      <CheckCard
        testID="all-topics"
        label={t('picker.all')}
        detail={t('common.questions', { count: countQuestions(topics) })}
        isChecked={chosen.length === topics.length}
        onChange={isChecked => onChange(isChecked ? topics : [])}
      />
      {topics.map(topic => {
        const size = t('common.questions', { count: topic.questionCount });
        return (
          <CheckCard
            key={topic.id}
            testID={`topic-${topic.id}`}
            label={topic.title}
            detail={topic.extra ? `${size} · ${t('common.beyondList')}` : size}
            isChecked={chosen.includes(topic)}
            onChange={isChecked =>
              onChange(isChecked ? [...chosen, topic] : chosen.filter(other => other !== topic))
            }
          />
        );
      })}
    </>
  );
}
