import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

interface Props {
  isStarred: boolean;
  onChange(isStarred: boolean): void;
}

export function StarButton({ isStarred, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      testID="star"
      role="checkbox"
      aria-checked={isStarred}
      icon="star"
      fill={isStarred ? 'mark' : undefined}
      label={t('question.star')}
      onPress={() => onChange(!isStarred)}
    />
  );
}
