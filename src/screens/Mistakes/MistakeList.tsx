import { useState, type ReactElement } from 'react';
import { List } from '../../components/layout/List';
import { Chips } from '../../components/ui/Chips';
import { sumOf } from '../../domain/lists';
import {
  groupMistakes,
  type Mistake,
  type MistakeBook,
  type MistakeView,
} from '../../domain/progress/mistakes';
import type { RoundScope } from '../../domain/quiz/quizRequest';
import { useRemovals } from '../../hooks/queries/mistakes';
import { useOverview } from '../../hooks/queries/overview';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { GroupHeading } from './GroupHeading';
import { MistakeRow } from './MistakeRow';
import { NoMistakes } from './NoMistakes';
import { RecheckRow } from './RecheckRow';
import { RoundCard } from './RoundCard';
import { UndoBar } from './UndoBar';

const VIEWS: MistakeView[] = ['hardest', 'topic', 'law'];

export function MistakeList({ book }: { book: MistakeBook }): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  const overview = useOverview().data;
  const { undoable, remove, undo } = useRemovals(book.mistakes);
  const [view, setView] = useState<MistakeView>('hardest');
  const groups = groupMistakes(book, view);
  const listed = groups.flatMap(group => group.mistakes);
  const open = useOpenQuestion(listed);
  const due = sumOf(overview?.stages ?? [], 'dueRechecks');

  const startRound = (scope: RoundScope): Promise<boolean> => startQuiz({ kind: 'round', scope });

  function renderItem(mistake: Mistake): ReactElement {
    const opened = view !== 'hardest' && groups.find(group => group.mistakes[0] === mistake);
    return (
      <>
        {opened && <GroupHeading group={opened} onStart={startRound} />}
        <MistakeRow mistake={mistake} onOpen={open} onRemove={remove} />
      </>
    );
  }

  const chips = VIEWS.map(value => ({
    value,
    label: t(`mistakes.views.${value}`),
    testID: `view-${value}`,
  }));
  const header =
    listed.length > 0 ? (
      <>
        {due > 0 && <RecheckRow due={due} />}
        <RoundCard count={listed.length} onStart={startRound} />
        <Chips label={t('modes.mistakes')} chips={chips} chosen={view} onChoose={setView} />
      </>
    ) : (
      overview && <NoMistakes overview={overview} />
    );
  return (
    <>
      <List items={listed} renderItem={renderItem} header={header} />
      {undoable && <UndoBar mistake={undoable} onUndo={undo} />}
    </>
  );
}
