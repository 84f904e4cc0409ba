import type { ReactElement } from 'react';
import { useTexts } from '../../i18n/texts';
import { useStack } from '../../navigation/routes';
import { EmptyState } from '../EmptyState';

export function AllClear(): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  return (
    <EmptyState
      icon="celebrate"
      title={t('mistakes.allClearTitle')}
      message={t('mistakes.allClearMessage')}
      action={{
        testID: 'take-exam',
        label: t('exam.take'),
        onPress: () => stack.replace('ExamSetup'),
      }}
    />
  );
}
