import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** What could not be confirmed, if anything. */
export function Caveats({ texts }: { texts: (string | null)[] }): ReactNode {
  const { t } = useTranslation();
  const caveats = texts.filter(text => text !== null);
  return (
    caveats.length > 0 && (
      <Notice icon="warning" title={t('law.caveat')}>
        {caveats.join('\n\n')}
      </Notice>
    )
  );
}
