import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { QuestionList } from '../components/QuestionList';
import { TopicFilter, type Filter } from '../components/QuestionList/TopicFilter';
import { Screen } from '../components/Screen';
import { Toolbar } from '../components/Screen/Bar';
import { SearchBox } from '../components/SearchBox';
import { Text } from '../components/Text';
import { findQuestions } from '../domain/search';
import { useArchive, useCatalogue, type Catalogue } from '../hooks/queries/questions';
import { useTexts } from '../i18n/texts';

function Browser({ topics, questions }: Catalogue): ReactElement {
  const { t } = useTexts();
  const archive = useArchive().data;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const found = useMemo(() => {
    const topic = topics.find(({ id }) => filter === `topic-${id}`);
    const pool = filter === 'archived' ? (archive ?? []) : questions;
    return findQuestions(topic ? pool.filter(({ topicId }) => topicId === topic.id) : pool, query);
  }, [topics, questions, archive, filter, query]);

  const hasArchive = Boolean(archive?.length);
  // The topic goes first, since the words may well be found in another.
  const clear = {
    testID: 'clear-filter',
    label: t('questions.clearFilter'),
    onPress: () => (filter === 'all' ? setQuery('') : setFilter('all')),
  };
  const empty =
    filter === 'archived' && !hasArchive ? (
      <EmptyState
        icon="archive"
        title={t('common.nothingYet')}
        message={t('questions.archiveEmpty')}
        action={clear}
      />
    ) : (
      <EmptyState
        icon="noResults"
        title={t('common.nothingFound')}
        message={t('questions.noMatch')}
        action={clear}
      />
    );

  return (
    <>
      <Toolbar>
        <SearchBox label={t('questions.search')} query={query} onChange={setQuery} />
        <TopicFilter topics={topics} hasArchive={hasArchive} filter={filter} onChange={setFilter} />
        <Text testID="found" aria-live="polite" variant="caption" color="muted">
          {t('common.questions', { count: found.length })}
        </Text>
      </Toolbar>
      <QuestionList search={`${filter} ${query}`} questions={found} empty={empty} />
    </>
  );
}

export function QuestionListScreen(): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('tabs.Questions')}>
      <Loaded query={useCatalogue()}>
        {/* With another set of topics, the filter starts afresh. */}
        {catalogue => <Browser key={catalogue.topics.map(({ id }) => id).join()} {...catalogue} />}
      </Loaded>
    </Screen>
  );
}
