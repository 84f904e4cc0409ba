import type { ReactElement } from 'react';
import { Scroll } from '../../components/layout/Scroll';
import { Sheet } from '../../components/overlay/Sheet';
import { CategoryList } from '../../components/study/CategoryList';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';

export function CategorySheet(): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  return (
    <Sheet title={t('category.title')}>
      <Scroll>
        <CategoryList onChosen={overlay.close} />
      </Scroll>
    </Sheet>
  );
}
