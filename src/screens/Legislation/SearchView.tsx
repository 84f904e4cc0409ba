import type { ReactElement } from 'react';
import { List } from '../../components/layout/List';
import { TappableCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { cite, referenceTo, type LawLibrary } from '../../domain/law/law';
import { excerptOf } from '../../domain/search/highlight';
import type { LawEntry } from '../../domain/search/lawEntries';
import type { LawSearch } from '../../domain/search/lawSearch';
import type { QueryWord } from '../../domain/search/query';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { DocumentCard } from './DocumentCard';
import { Highlighted } from './Highlighted';
import { TermCard } from './TermCard';

interface FoundProps {
  testID: string;
  caption: string;
  title: string;
  text: string;
  keywords?: string[];
  words: QueryWord[];
  onPress(): void;
}

function Found({ testID, caption, words, onPress, ...texts }: FoundProps): ReactElement {
  const excerpt = excerptOf(texts, words);
  return (
    <TappableCard testID={testID} onPress={onPress} style={layout.lines}>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <Highlighted variant="label" words={words}>
        {texts.title}
      </Highlighted>
      {excerpt !== '' && (
        <Highlighted variant="caption" color="muted" words={words}>
          {excerpt}
        </Highlighted>
      )}
    </TappableCard>
  );
}

function Finding({
  entry,
  library,
  words,
}: {
  entry: LawEntry;
  library: LawLibrary;
  words: QueryWord[];
}): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const { id, item } = entry;
  switch (item.kind) {
    case 'provision': {
      const { provision } = item;
      return (
        <Found
          testID={id}
          caption={cite(referenceTo(provision))}
          title={provision.title}
          text={provision.summary}
          keywords={provision.keywords}
          words={words}
          onPress={() => stack.navigate('Provision', { provisionId: provision.id })}
        />
      );
    }
    case 'guide':
      return (
        <Found
          testID={id}
          caption={t('guide.title')}
          title={item.section.title}
          text={item.section.text}
          words={words}
          onPress={() => stack.navigate('Guide', { section: item.index })}
        />
      );
    case 'document':
      return <DocumentCard doc={item.doc} words={words} />;
    case 'term':
      return <TermCard term={item.term} library={library} words={words} />;
  }
}

interface Props {
  library: LawLibrary;
  search: LawSearch;
  query: string;
  onClear(): void;
}

export function SearchView({ library, search, query, onClear }: Props): ReactElement {
  const { t } = useTexts();
  const { entries, nearest, words } = search(query);
  return (
    <List
      search={query}
      items={[...entries, ...nearest]}
      renderItem={entry => (
        <>
          {entry === nearest[0] && (
            <Notice icon="info">{t(entries.length > 0 ? 'law.alsoNear' : 'law.nearest')}</Notice>
          )}
          <Finding entry={entry} library={library} words={words} />
        </>
      )}
      empty={
        <EmptyState
          icon="noResults"
          title={t('common.nothingFound')}
          message={t('law.noMatch')}
          action={{ label: t('law.showAll'), onPress: onClear }}
        />
      }
    />
  );
}
