import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts';
import { Notice } from '../ui/Notice';

/** What could not be confirmed, if anything. */
export function Caveats({ texts }: { texts: (string | null)[] }): ReactNode {
  const { t } = useTexts();
  const caveats = texts.filter(text => text !== null);
  return (
    caveats.length > 0 && (
      <Notice icon="warning" title={t('law.caveat')}>
        {caveats.join('\n\n')}
      </Notice>
    )
  );
}
