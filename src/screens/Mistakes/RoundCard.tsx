import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { SHORT_ROUND } from '../../domain/progress/mistakes';
import type { RoundScope } from '../../domain/quiz/quizRequest';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';

interface Props {
  count: number;
  onStart(scope: RoundScope): void;
}

export function RoundCard({ count, onStart }: Props): ReactElement {
  const { t } = useTexts();
  return (
    <Card testID="round-card" style={layout.stack}>
      <View accessible>
        <View style={layout.tightRow}>
          <Text variant="title">{count}</Text>
          <Text variant="strong" style={layout.fill}>
            {t('mistakes.left', { count })}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {t('mistakes.rule')}
        </Text>
      </View>
      <Button testID="start" label={t('mistakes.start')} onPress={() => onStart({ by: 'all' })} />
      {count > SHORT_ROUND && (
        <Button
          testID="start-hardest"
          kind="secondary"
          label={t('mistakes.startHardest', { size: SHORT_ROUND })}
          onPress={() => onStart({ by: 'hardest' })}
        />
      )}
    </Card>
  );
}
