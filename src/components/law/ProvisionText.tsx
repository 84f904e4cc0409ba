import type { ReactElement } from 'react';
import { cite, referenceTo, type ProvisionInDoc } from '../../domain/law/law';
import { useReadMarks, useSetReadMark } from '../../hooks/queries/law';
import { useTexts } from '../../i18n/texts';
import { Card } from '../ui/Card';
import { CheckCard } from '../ui/CheckCard';
import { Text } from '../ui/Text';
import { Caveats } from './Caveats';
import { LawLink } from './LawLink';
import { Summary } from './Summary';
import { ThenAndNow } from './ThenAndNow';

/** One rule in plain words, with its source and its read mark. */
export function ProvisionText({ provision }: { provision: ProvisionInDoc }): ReactElement {
  const { t } = useTexts();
  const { doc, title, summary, caveat, change, url } = provision;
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
        <LawLink url={url ?? doc.url} />
      </Card>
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
