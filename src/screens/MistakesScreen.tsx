import type { ReactElement } from 'react';
import { Loaded } from '../components/Loaded';
import { MistakeList } from '../components/Mistakes/MistakeList';
import { Screen } from '../components/Screen';
import { useMistakeBook } from '../hooks/queries/mistakes';
import { useTexts } from '../i18n/texts';

export function MistakesScreen(): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('modes.mistakes')}>
      <Loaded query={useMistakeBook()}>{book => <MistakeList book={book} />}</Loaded>
    </Screen>
  );
}
