import type { ReactElement } from 'react';
import { LinkRow } from '../../components/ui/LinkRow';
import { SHORT_ROUND } from '../../domain/progress/mistakes';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';

export function RecheckRow({ due }: { due: number }): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  return (
    <LinkRow
      testID="recheck"
      icon="recheck"
      label={t('step.recheck.action', { count: Math.min(due, SHORT_ROUND) })}
      detail={t('step.recheck.detail', { count: due })}
      onPress={() => startQuiz({ kind: 'recheck' })}
    />
  );
}
