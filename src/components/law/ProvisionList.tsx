import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  cite,
  headingOf,
  referenceTo,
  subdivisionOf,
  type ProvisionInDoc,
} from '../../domain/law/law';
import { useLawMistakes, useOutdatedMarks, useReadMarks } from '../../hooks/queries/law';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { List, type ListSlots } from '../layout/List';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { LinkCard } from '../ui/LinkCard';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface RowProps {
  provision: ProvisionInDoc;
  caption: string;
  isRead: boolean;
  isOutdated: boolean;
  mistakes: number;
}

function ProvisionRow({
  provision,
  caption,
  isRead,
  isOutdated,
  mistakes,
}: RowProps): ReactElement {
  const { t } = useTexts();
  const openLaw = useOpenLaw();
  return (
    <LinkCard testID={`provision-${provision.id}`} onPress={() => openLaw(referenceTo(provision))}>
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
      {isOutdated && <Tag kind="highlight">{t('law.reread')}</Tag>}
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
}

interface Props extends ListSlots {
  provisions: ProvisionInDoc[];
  /** For the provisions of one document: they go under a heading for each article. */
  isByArticle?: boolean;
}

export function ProvisionList({ provisions, isByArticle = false, ...rest }: Props): ReactElement {
  const readIds = useReadMarks().data;
  const outdatedIds = useOutdatedMarks().data;
  const mistakes = useLawMistakes('provisionId').data;

  function renderItem(provision: ProvisionInDoc, index: number): ReactElement {
    const heading = headingOf(provision.citation);
    const opensArticle =
      isByArticle && heading !== headingOf(provisions[index - 1]?.citation ?? '');
    return (
      <>
        {opensArticle && <Heading>{heading}</Heading>}
        <ProvisionRow
          provision={provision}
          caption={isByArticle ? subdivisionOf(provision.citation) : cite(referenceTo(provision))}
          isRead={readIds?.has(provision.id) ?? false}
          isOutdated={outdatedIds?.has(provision.id) ?? false}
          mistakes={mistakes?.get(provision.id) ?? 0}
        />
      </>
    );
  }
  return <List {...rest} items={provisions} renderItem={renderItem} />;
}
