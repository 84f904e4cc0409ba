import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../components/Loaded';
import { MistakeList } from '../components/Mistakes/MistakeList';
import { Screen } from '../components/Screen';
import { useMistakeBook } from '../hooks/queries/mistakes';

export function MistakesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('modes.mistakes')}>
      <Loaded query={useMistakeBook()}>{book => <MistakeList book={book} />}</Loaded>
    </Screen>
  );
}
