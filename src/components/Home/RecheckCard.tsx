import type { ReactElement } from 'react';
import { useStartQuiz } from '../../hooks/quiz/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { Icon } from '../Icon';
import { LinkCard } from '../LinkCard';
import { Text } from '../Text';

export function RecheckCard({ count }: { count: number }): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  return (
    <LinkCard
      testID="recheck"
      leading={<Icon name="recheck" size={24} />}
      onPress={() => startQuiz({ kind: 'recheck' })}
    >
      <Text variant="label">{t('home.recheckTitle')}</Text>
      <Text variant="caption" color="muted">
        {t('home.recheckMessage', { count })}
      </Text>
    </LinkCard>
  );
}
