import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footer } from '../../components/layout/Bar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import type { Mistake } from '../../domain/progress/mistakes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

interface Props {
  mistake: Mistake;
  onUndo(mistake: Mistake): void;
}

/** Stays below the list, so that Undo is always in sight and has no deadline to race. */
export function UndoBar({ mistake, onUndo }: Props): ReactElement {
  const { t } = useTexts();
  const { isCramped } = useTheme();
  useAnnouncement(t('mistakes.removed'));
  return (
    <Footer>
      <Card testID={`removed-${mistake.id}`} style={!isCramped && layout.row}>
        <View style={!isCramped && layout.fill}>
          <Text variant="label">{t('mistakes.removed')}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {mistake.text}
          </Text>
        </View>
        <Button
          testID="undo"
          subject={mistake.id}
          kind="secondary"
          isSmall
          accessibilityHint={mistake.text}
          label={t('common.undo')}
          onPress={() => onUndo(mistake)}
        />
      </Card>
    </Footer>
  );
}
