import type { ReactElement } from 'react';
import { Footer } from '../../components/layout/Bar';
import { Button } from '../../components/ui/Button';
import type { Provision } from '../../domain/bank/schema';
import type { LawLibrary } from '../../domain/law/law';
import { useReadMarks, useSetReadMark } from '../../hooks/queries/law';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';

interface Props {
  provision: Provision;
  library: LawLibrary;
}

/** Marks a must-read as read and opens the next unread one, or leaves after the last. */
export function ReadingFooter({ provision, library }: Props): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const readIds = useReadMarks().data;
  const setRead = useSetReadMark(provision);
  const others = library.provisions.filter(
    ({ id, mustRead }) => mustRead && id !== provision.id && !readIds?.has(id),
  );

  async function readOn(): Promise<void> {
    const [next] = others;
    if (!(await setRead(true))) {
      return;
    }
    if (next) {
      stack.replace('Provision', { provisionId: next.id, isReading: true });
    } else {
      stack.goBack();
    }
  }

  return (
    <Footer>
      <Button
        testID="next"
        label={others.length > 0 ? t('law.readOn', { left: others.length }) : t('law.read')}
        onPress={readOn}
      />
    </Footer>
  );
}
