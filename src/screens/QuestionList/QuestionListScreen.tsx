import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toolbar } from '../../components/layout/Bar';
import { Loaded, ReadFailure } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { QuestionList } from '../../components/question/QuestionList';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchBox } from '../../components/ui/SearchBox';
import { idsOf } from '../../domain/lists';
import {
  useArchive,
  useCatalogue,
  useSearchTexts,
  type Catalogue,
} from '../../hooks/queries/questions';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import { Filters, NO_FILTER } from './Filters';
import { ListActions } from './ListActions';
import { useFound } from './useFound';

function Browser({ topics, questions }: Catalogue): ReactElement {
  const { t } = useTexts();
  const archive = useArchive().data;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [showsAnswers, setShowsAnswers] = useState(false);
  const [isSearching, setSearching] = useState(false);
  const texts = useSearchTexts(isSearching || query !== '');
  const isArchive = filter.topic === 'archived';
  const found = useFound(isArchive ? (archive ?? []) : questions, filter, query, texts.data);

  const hasArchive = Boolean(archive?.length);
  // The filter goes first, since the words may well be found outside it.
  const clear = {
    testID: 'clear-filter',
    label: t('questions.clearFilter'),
    onPress: () => (filter.topic === 'all' && !filter.state ? setQuery('') : setFilter(NO_FILTER)),
  };
  const empty =
    isArchive && !hasArchive ? (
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
        <SearchBox
          label={t('questions.search')}
          query={query}
          onChange={setQuery}
          onFocus={() => setSearching(true)}
        />
      </Toolbar>
      {texts.error ? (
        <ReadFailure query={texts} />
      ) : (
        <QuestionList
          search={query}
          questions={found}
          showsAnswers={showsAnswers}
          isKeptByStars={isArchive}
          header={
            <View style={styles.header}>
              <Filters
                topics={topics}
                hasArchive={hasArchive}
                filter={filter}
                onChange={setFilter}
              />
              <ListActions
                found={found}
                canStudy={!isArchive}
                showsAnswers={showsAnswers}
                onShowAnswers={setShowsAnswers}
              />
            </View>
          }
          empty={empty}
        />
      )}
    </>
  );
}

export function QuestionListScreen(): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('tabs.Questions')}>
      <Loaded query={useCatalogue()}>
        {/* With another set of topics, the filter starts afresh. */}
        {catalogue => <Browser key={idsOf(catalogue.topics).join()} {...catalogue} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
});
