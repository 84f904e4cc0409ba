import type { ReactElement } from 'react';
import { useTexts } from '../../i18n/texts';
import { Text } from '../ui/Text';

/** The one line that tells a mode from its two neighbours. */
export function ModeHint({ mode }: { mode: 'training' | 'topics' | 'marathon' }): ReactElement {
  const { t } = useTexts();
  return (
    <Text testID="mode-hint" variant="small" color="muted">
      {t(`hints.${mode}`)}
    </Text>
  );
}
