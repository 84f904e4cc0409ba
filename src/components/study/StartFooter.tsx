import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { Footer } from '../layout/Bar';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  /** The number of questions that the test will have. With none, Start is disabled. */
  count: number;
  /** Stands above Start in place of the count, which it must then show itself. */
  settings?: ReactNode;
  onStart(): void;
}

export function StartFooter({ count, settings, onStart }: Props): ReactElement {
  const { t } = useTexts();
  const size =
    count > 0
      ? t('picker.chosen', { questions: t('common.questions', { count }) })
      : t('picker.choose');
  useAnnouncement(size);
  return (
    <Footer>
      {settings || (
        <Text testID="test-size" variant="caption" color="muted" style={layout.centredText}>
          {size}
        </Text>
      )}
      <Button testID="start" label={t('common.start')} disabled={count === 0} onPress={onStart} />
    </Footer>
  );
}
