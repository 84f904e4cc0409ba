import type { ReactElement } from 'react';
import { CategoryList } from '../components/CategoryList';
import { Heading } from '../components/Heading';
import { Logo } from '../components/Logo';
import { Notice } from '../components/Notice';
import { Frame } from '../components/Screen/Frame';
import { Scroll } from '../components/Screen/Scroll';
import { Text } from '../components/Text';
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
