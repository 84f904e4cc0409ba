import { useState, type ReactElement } from 'react';
import { DocumentText } from '../../components/law/DocumentText';
import { ProvisionText } from '../../components/law/ProvisionText';
import { Loaded } from '../../components/layout/Loaded';
import { Scroll } from '../../components/layout/Scroll';
import { Sheet } from '../../components/overlay/Sheet';
import { findProvision, headingOf, type LawReference } from '../../domain/law/law';
import { useLawLibrary } from '../../hooks/queries/law';
import { useTexts } from '../../i18n/texts';

/** The law over a running quiz. It offers no questions, so nothing here can replace that quiz. */
export function LawSheet({ law: first }: { law: LawReference }): ReactElement {
  const { t } = useTexts();
  const [followed, setFollowed] = useState<LawReference[]>([]);
  const law = followed.at(-1) ?? first;
  return (
    <Sheet
      title={law.provision ? headingOf(law.provision.citation) : t('law.document')}
      onBack={followed.length > 0 ? () => setFollowed(followed.slice(0, -1)) : undefined}
    >
      <Loaded query={useLawLibrary()}>
        {library => {
          const provision = findProvision(library, law.provision?.id);
          const doc = library.docs.find(({ id }) => id === law.docId);
          return (
            <Scroll key={followed.length}>
              {provision ? (
                <ProvisionText
                  provision={provision}
                  library={library}
                  onOpenLaw={related => setFollowed([...followed, related])}
                />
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
