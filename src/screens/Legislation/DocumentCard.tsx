import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LawLink } from '../../components/law/LawLink';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import type { LawDoc } from '../../domain/bank/schema';
import { shortTitleOf } from '../../domain/law/law';
import type { QueryWord } from '../../domain/search/query';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Highlighted } from './Highlighted';

interface Props {
  doc: LawDoc;
  mistakes?: number;
  /** Those that a search found it by. */
  words?: QueryWord[];
}

export function DocumentCard({ doc, mistakes = 0, words = [] }: Props): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  return (
    <Card isFlush>
      <Tappable
        testID={`document-${doc.id}`}
        onPress={() => stack.navigate('LawDocument', { docId: doc.id })}
        style={styles.summary}
      >
        <View style={layout.row}>
          <Highlighted variant="strong" words={words} style={layout.fill}>
            {shortTitleOf(doc)}
          </Highlighted>
          <Icon name="forward" color="muted" />
        </View>
        <Highlighted variant="small" words={words}>
          {doc.description}
        </Highlighted>
        <View style={layout.spread}>
          <Text variant="caption" color="muted" style={layout.shrink}>
            {doc.edition}
          </Text>
          {mistakes > 0 && (
            <Text variant="tag" color="danger">
              {t('common.mistakes', { count: mistakes })}
            </Text>
          )}
        </View>
      </Tappable>
      <View style={styles.link}>
        <LawLink url={doc.url} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.card, paddingBottom: space.sm, gap: space.xs },
  link: { padding: space.card, paddingTop: 0, gap: space.sm },
});
