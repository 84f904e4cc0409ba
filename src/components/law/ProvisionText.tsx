import type { ReactElement } from 'react';
import {
  cite,
  findProvision,
  referenceTo,
  type LawLibrary,
  type LawReference,
  type ProvisionInDoc,
} from '../../domain/law/law';
import { useReadMarks, useSetReadMark } from '../../hooks/queries/law';
import { useTexts } from '../../i18n/texts';
import { Card } from '../ui/Card';
import { CheckCard } from '../ui/CheckCard';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { Caveats } from './Caveats';
import { LawLink } from './LawLink';
import { LawReferenceButton } from './LawReferenceButton';
import { Summary } from './Summary';
import { ThenAndNow } from './ThenAndNow';

interface Props {
  provision: ProvisionInDoc;
  library: LawLibrary;
  onOpenLaw(law: LawReference): void;
}

/** One rule in plain words, with the rules that limit it, its source and its read mark. */
export function ProvisionText({ provision, library, onOpenLaw }: Props): ReactElement {
  const { t } = useTexts();
  const { doc, title, summary, caveat, change, url, citation, relatedIds } = provision;
  const related = relatedIds.flatMap(id => findProvision(library, id) ?? []);
  const isRead = useReadMarks().data?.has(provision.id) ?? false;
  return (
    <>
      <Card testID="provision">
        <Text variant="caption" color="muted">
          {[cite(referenceTo(provision)), doc.edition].filter(Boolean).join('\n')}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Summary text={summary} />
        <Text variant="caption" color="muted">
          {t('law.summaryLabel')}
        </Text>
        <Caveats texts={[caveat, doc.caveat]} />
        <LawLink url={url ?? doc.url} citation={url === null ? citation : undefined} />
      </Card>
      {related.length > 0 && <Heading>{t('law.related')}</Heading>}
      {related.map(other => (
        <LawReferenceButton
          key={other.id}
          testID={`related-${other.id}`}
          law={referenceTo(other)}
          label={other.title}
          detail={cite(referenceTo(other))}
          onOpen={onOpenLaw}
        />
      ))}
      {change && (
        <Card>
          <Text variant="strong">{t('question.lawChanged')}</Text>
          <ThenAndNow change={change} />
        </Card>
      )}
      <CheckCard
        testID="read-mark"
        label={t(isRead ? 'law.read' : 'law.markRead')}
        isChecked={isRead}
        onChange={useSetReadMark(provision)}
      />
    </>
  );
}
