import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LEFT_BLANK } from '../../domain/progress';
import { Text } from '../Text';

export function WrongPick({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="danger">
      {text === LEFT_BLANK ? t('question.leftBlank') : t('mistakes.youAnswered', { text })}
    </Text>
  );
}
