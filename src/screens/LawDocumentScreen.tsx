import type { ReactElement } from 'react';
import { DocumentText } from '../components/Law/DocumentText';
import { ProvisionList } from '../components/Law/ProvisionList';
import { Loaded } from '../components/Loaded';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useLawLibrary } from '../hooks/queries/law';
import { useTexts } from '../i18n/texts';
import type { ScreenProps } from '../navigation/routes';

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
