import { useMemo, useState, type ReactElement } from 'react';
import { Toolbar } from '../../components/layout/Bar';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { QuestionList } from '../../components/question/QuestionList';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchBox } from '../../components/ui/SearchBox';
import { Text } from '../../components/ui/Text';
import { findQuestions } from '../../domain/search/questionSearch';
import { useArchive, useCatalogue, type Catalogue } from '../../hooks/queries/questions';
import { useTexts } from '../../i18n/texts';
import { TopicFilter, type Filter } from './TopicFilter';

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
