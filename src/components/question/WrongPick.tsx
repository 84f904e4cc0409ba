import type { ReactElement } from 'react';
import { LEFT_BLANK } from '../../domain/progress/progress';
import { useTexts } from '../../i18n/texts';
import { Text } from '../ui/Text';

export function WrongPick({ text }: { text: string }): ReactElement {
  const { t } = useTexts();
  return (
    <Text variant="small" color="danger">
      {text === LEFT_BLANK ? t('question.leftBlank') : t('mistakes.youAnswered', { text })}
    </Text>
  );
}
