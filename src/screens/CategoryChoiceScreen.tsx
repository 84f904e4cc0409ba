import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryList } from '../components/CategoryList';
import { Heading } from '../components/Heading';
import { Logo } from '../components/Logo';
import { Frame } from '../components/Screen/Frame';
import { Scroll } from '../components/Screen/Scroll';
import { Text } from '../components/Text';

export function CategoryChoiceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      <Scroll>
        <Logo />
        <Heading>{t('category.title')}</Heading>
        <CategoryList />
        <Text variant="small" color="muted">
          {t('category.hint')}
        </Text>
      </Scroll>
    </Frame>
  );
}
