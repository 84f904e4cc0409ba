import { memo, type ReactElement } from 'react';
import { Chips, type Chip } from '../../components/ui/Chips';
import type { TopicSummary } from '../../domain/bank/question';
import { useTexts } from '../../i18n/texts';

export type Filter = 'all' | 'archived' | `topic-${string}`;

interface Props {
  topics: TopicSummary[];
  hasArchive: boolean;
  filter: Filter;
  onChange(filter: Filter): void;
}

function chip(value: Filter, label: string): Chip<Filter> {
  return { value, label, testID: `filter-${value}` };
}

export const TopicFilter = memo(({ topics, hasArchive, filter, onChange }: Props): ReactElement => {
  const { t } = useTexts();
  const all = chip('all', t('questions.all'));
  const archived = chip('archived', t('questions.archived'));
  const byTopic = topics.map(({ id, title }) => chip(`topic-${id}`, title));
  // An archive that holds something must not hide behind a dozen long topic names.
  const chips = hasArchive ? [all, archived, ...byTopic] : [all, ...byTopic, archived];
  return <Chips label={t('questions.filter')} chips={chips} chosen={filter} onChoose={onChange} />;
});
