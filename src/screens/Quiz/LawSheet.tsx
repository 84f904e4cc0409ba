import type { ReactElement } from 'react';
import { DocumentText } from '../../components/law/DocumentText';
import { ProvisionText } from '../../components/law/ProvisionText';
import { Loaded } from '../../components/layout/Loaded';
import { Scroll } from '../../components/layout/Scroll';
import { Sheet } from '../../components/overlay/Sheet';
import { headingOf, type LawReference } from '../../domain/law/law';
import { useLawLibrary } from '../../hooks/queries/law';
import { useTexts } from '../../i18n/texts';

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
