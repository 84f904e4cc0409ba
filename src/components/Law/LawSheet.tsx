import type { ReactElement } from 'react';
import { headingOf, type LawReference } from '../../domain/law';
import { useLawLibrary } from '../../hooks/queries/law';
import { useTexts } from '../../i18n/texts';
import { Loaded } from '../Loaded';
import { Sheet } from '../Overlay/Sheet';
import { Scroll } from '../Screen/Scroll';
import { DocumentText } from './DocumentText';
import { ProvisionText } from './ProvisionText';

/** The law over a running quiz. It offers no questions, so nothing here can replace that quiz. */
export function LawSheet({ law }: { law: LawReference }): ReactElement {
  const { t } = useTexts();
  return (
    <Sheet title={law.provision ? headingOf(law.provision.citation) : t('law.document')}>
      <Loaded query={useLawLibrary()}>
        {({ docs, provisions }) => {
          const provision = provisions.find(({ id }) => id === law.provision?.id);
          const doc = docs.find(({ id }) => id === law.docId);
          return (
            <Scroll>
              {provision ? (
                <ProvisionText provision={provision} />
              ) : (
                doc && <DocumentText doc={doc} />
              )}
            </Scroll>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
