import type { ReactElement } from 'react';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { EmptyState } from '../ui/EmptyState';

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
