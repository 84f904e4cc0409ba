import type { ReactElement } from 'react';
import { Frame } from '../components/layout/Frame';
import { Scroll } from '../components/layout/Scroll';
import { CategoryList } from '../components/study/CategoryList';
import { Heading } from '../components/ui/Heading';
import { Logo } from '../components/ui/Logo';
import { Notice } from '../components/ui/Notice';
import { Text } from '../components/ui/Text';
import { useCategoryId } from '../hooks/runtime';
import { useTexts } from '../i18n/texts';

export function CategoryChoiceScreen(): ReactElement {
  const { t } = useTexts();
  const hasLostCategory = useCategoryId() !== '';
  return (
    <Frame>
      <Scroll>
        <Logo />
        <Heading>{t('category.title')}</Heading>
        {hasLostCategory && <Notice icon="info">{t('category.gone')}</Notice>}
        <CategoryList />
        <Text variant="small" color="muted">
          {t('category.hint')}
        </Text>
      </Scroll>
    </Frame>
  );
}
