import type { ReactElement } from 'react';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { Button } from '../Button';
import { Footer } from '../Screen/Bar';
import { Text } from '../Text';

interface Props {
  /** The number of questions that the test will have. With none, Start is disabled. */
  count: number;
  onStart(): void;
}

export function StartFooter({ count, onStart }: Props): ReactElement {
  const { t } = useTexts();
  return (
    <Footer>
      <Text testID="test-size" variant="caption" color="muted" style={layout.centredText}>
        {count > 0
          ? t('picker.chosen', { questions: t('common.questions', { count }) })
          : t('picker.choose')}
      </Text>
      <Button testID="start" label={t('common.start')} disabled={count === 0} onPress={onStart} />
    </Footer>
  );
}
