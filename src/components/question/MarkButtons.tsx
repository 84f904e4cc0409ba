import type { ReactElement } from 'react';
import { useMarks, useSetStar } from '../../hooks/queries/marks';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { IconButton } from '../ui/IconButton';
import { StarButton } from './StarButton';

interface Props {
  questionId: string;
  isRetired?: boolean;
}

/** A question's star and note, for a screen's header. */
export function MarkButtons({ questionId, isRetired = false }: Props): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const marks = useMarks().data;
  const setStar = useSetStar(isRetired);
  const hasNote = marks?.notes.has(questionId);
  return (
    <>
      <StarButton
        isStarred={marks?.starredIds.has(questionId) ?? false}
        questionId={questionId}
        onChange={setStar}
      />
      <IconButton
        testID="note"
        subject={questionId}
        icon="note"
        fill={hasNote ? 'mark' : undefined}
        label={t(hasNote ? 'note.edit' : 'note.add')}
        onPress={() => overlay.present({ kind: 'note', questionId })}
      />
    </>
  );
}
