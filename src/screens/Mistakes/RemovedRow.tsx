import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import type { Mistake } from '../../domain/progress/mistakes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';

interface Props {
  mistake: Mistake;
  onUndo(mistake: Mistake): void;
}

/** Stands where a removed mistake was, so that Undo has no deadline to race. */
export function RemovedRow({ mistake, onUndo }: Props): ReactElement {
  const { t } = useTexts();
  useAnnouncement(t('mistakes.removed'));
  return (
    <Card testID={`removed-${mistake.id}`}>
      <View style={layout.spread}>
        <Text variant="label" color="muted" style={layout.shrink}>
          {t('mistakes.removed')}
        </Text>
        <Button
          testID="undo"
          kind="secondary"
          isSmall
          icon="undo"
          accessibilityHint={mistake.text}
          label={t('mistakes.undo')}
          onPress={() => onUndo(mistake)}
        />
      </View>
    </Card>
  );
}
