import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  cite,
  headingOf,
  referenceTo,
  subdivisionOf,
  type ProvisionInDoc,
} from '../../domain/law/law';
import { useLawMistakes, useReadMarks } from '../../hooks/queries/law';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { List, type ListSlots } from '../layout/List';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { LinkCard } from '../ui/LinkCard';
import { Text } from '../ui/Text';

interface RowProps {
  provision: ProvisionInDoc;
  caption: string;
  isRead: boolean;
  mistakes: number;
}

const ProvisionRow = memo(({ provision, caption, isRead, mistakes }: RowProps): ReactElement => {
  const { t } = useTexts();
  const stack = useStack();
  return (
    <LinkCard
      testID={`provision-${provision.id}`}
      onPress={() => stack.navigate('Provision', { provisionId: provision.id })}
    >
      {caption !== '' && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
      <Text variant="label">{provision.title}</Text>
      {mistakes > 0 && (
        <Text variant="tag" color="danger">
          {t('common.mistakes', { count: mistakes })}
        </Text>
      )}
      {isRead && (
        <View style={layout.tightRow}>
          <Icon name="boxChecked" color="success" size={16} />
          <Text variant="tag" color="success">
            {t('law.read')}
          </Text>
        </View>
      )}
    </LinkCard>
  );
});

interface Props extends ListSlots {
  provisions: ProvisionInDoc[];
  /** For the provisions of one document: they go under a heading for each article. */
  isByArticle?: boolean;
}

export function ProvisionList({ provisions, isByArticle = false, ...rest }: Props): ReactElement {
  const readIds = useReadMarks().data;
  const mistakes = useLawMistakes('provisionId').data;

  const renderItem = useCallback(
    (provision: ProvisionInDoc, index: number) => {
      const heading = headingOf(provision.citation);
      const previous = provisions[index - 1];
      const opensArticle = isByArticle && heading !== headingOf(previous?.citation ?? '');
      return (
        <>
          {opensArticle && <Heading>{heading}</Heading>}
          <ProvisionRow
            provision={provision}
            caption={isByArticle ? subdivisionOf(provision.citation) : cite(referenceTo(provision))}
            isRead={readIds?.has(provision.id) ?? false}
            mistakes={mistakes?.get(provision.id) ?? 0}
          />
        </>
      );
    },
    [provisions, isByArticle, readIds, mistakes],
  );
  return <List {...rest} items={provisions} renderItem={renderItem} firstRows={7} />;
}
