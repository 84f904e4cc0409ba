import type { ReactNode } from 'react';
import { useMarks } from '../../hooks/queries/marks';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { TappableCard } from '../ui/Card';
import { Text } from '../ui/Text';

/** The question's note, if it has one. A tap opens the editor. */
export function NoteCard({ questionId }: { questionId: string }): ReactNode {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const note = useMarks().data?.notes.get(questionId);
  return (
    note !== undefined && (
      <TappableCard
        accessibilityHint={t('note.edit')}
        onPress={() => overlay.present({ kind: 'note', questionId })}
      >
        <Text variant="caption" color="muted">
          {t('note.yours')}
        </Text>
        <Text testID="note-text" isVerbatim>
          {note}
        </Text>
      </TappableCard>
    )
  );
}
