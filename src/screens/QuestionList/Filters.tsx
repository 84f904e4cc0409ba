import type { ReactElement } from 'react';
import { Chips, type Chip } from '../../components/ui/Chips';
import type { TopicSummary } from '../../domain/bank/question';
import { useTexts } from '../../i18n/texts';

const STATES = ['new', 'missed', 'noted'] as const;

type TopicFilter = 'all' | 'archived' | `topic-${string}`;

export interface Filter {
  topic: TopicFilter;
  state: (typeof STATES)[number] | null;
}

export const NO_FILTER: Filter = { topic: 'all', state: null };

interface Props {
  topics: TopicSummary[];
  hasArchive: boolean;
  filter: Filter;
  onChange(filter: Filter): void;
}

function chip<Value extends string>(value: Value, label: string): Chip<Value> {
  return { value, label, testID: `filter-${value}` };
}

export function Filters({ topics, hasArchive, filter, onChange }: Props): ReactElement {
  const { t } = useTexts();
  const all = chip<TopicFilter>('all', t('picker.all'));
  const archived = chip('archived', t('questions.archived'));
  const byTopic = topics.map(({ id, title }) => chip(`topic-${id}`, title));
  return (
    <>
      <Chips
        label={t('questions.filter')}
        // An archive that holds something must not hide behind a dozen long topic names.
        chips={hasArchive ? [all, archived, ...byTopic] : [all, ...byTopic, archived]}
        chosen={filter.topic}
        onChoose={topic => onChange({ ...filter, topic })}
      />
      <Chips
        label={t('questions.state')}
        chips={STATES.map(state => chip(state, t(`questions.states.${state}`)))}
        chosen={filter.state}
        onChoose={state => onChange({ ...filter, state: state === filter.state ? null : state })}
      />
    </>
  );
}
