import type { ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { LinkCard } from '../../components/ui/LinkCard';
import { Text } from '../../components/ui/Text';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';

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
