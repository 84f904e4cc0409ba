import type { ReactElement } from 'react';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { ResumeBar } from '../../components/study/ResumeBar';
import { useMistakeBook } from '../../hooks/queries/mistakes';
import { useTexts } from '../../i18n/texts';
import { MistakeList } from './MistakeList';

export function MistakesScreen(): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('modes.mistakes')}>
      <ResumeBar mode="mistakes" />
      <Loaded query={useMistakeBook()}>{book => <MistakeList book={book} />}</Loaded>
    </Screen>
  );
}
