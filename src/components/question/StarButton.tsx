import type { ReactElement } from 'react';
import { useTexts } from '../../i18n/texts';
import { IconButton } from '../ui/IconButton';

interface Props {
  questionId: string;
  isStarred: boolean;
  onChange(questionId: string, isStarred: boolean): void;
}

export function StarButton({ questionId, isStarred, onChange }: Props): ReactElement {
  const { t } = useTexts();
  return (
    <IconButton
      testID="star"
      role="checkbox"
      aria-checked={isStarred}
      icon="star"
      fill={isStarred ? 'mark' : undefined}
      label={t('question.star')}
      subject={questionId}
      onPress={() => onChange(questionId, !isStarred)}
    />
  );
}
