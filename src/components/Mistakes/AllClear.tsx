import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../navigation/routes';
import { EmptyState } from '../EmptyState';

export function AllClear(): ReactElement {
  const { t } = useTranslation();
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
