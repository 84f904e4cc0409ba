import type { ReactElement } from 'react';
import { DocumentText } from '../components/law/DocumentText';
import { ProvisionList } from '../components/law/ProvisionList';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { Notice } from '../components/ui/Notice';
import { useLawLibrary } from '../hooks/queries/law';
import type { ScreenProps } from '../hooks/routes';
import { useTexts } from '../i18n/texts';

export function LawDocumentScreen({ route }: ScreenProps<'LawDocument'>): ReactElement {
  const { t } = useTexts();
  const library = useLawLibrary();
  const doc = library.data?.docs.find(({ id }) => id === route.params.docId);
  return (
    <Screen title={doc?.shortTitle ?? t('law.document')}>
      <Loaded query={library}>
        {({ provisions }) => (
          <ProvisionList
            isByArticle
            provisions={provisions.filter(({ lawDocId }) => lawDocId === doc?.id)}
            header={doc && <DocumentText doc={doc} />}
            empty={<Notice icon="info">{t('law.noProvisions')}</Notice>}
          />
        )}
      </Loaded>
    </Screen>
  );
}
