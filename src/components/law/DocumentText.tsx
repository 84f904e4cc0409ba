import type { ReactElement } from 'react';
import type { LawDoc } from '../../domain/bank/schema';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Caveats } from './Caveats';
import { LawLink } from './LawLink';

export function DocumentText({ doc }: { doc: LawDoc }): ReactElement {
  return (
    <Card>
      {doc.edition !== null && (
        <Text variant="caption" color="muted">
          {doc.edition}
        </Text>
      )}
      <Text role="heading" variant="strong">
        {doc.title}
      </Text>
      <Text>{doc.description}</Text>
      <Caveats texts={[doc.caveat]} />
      <LawLink url={doc.url} />
      {doc.officialUrl !== null && <LawLink url={doc.officialUrl} isOfficial />}
    </Card>
  );
}
