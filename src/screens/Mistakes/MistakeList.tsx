import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { List } from '../../components/layout/List';
import { AllClear } from '../../components/study/AllClear';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import {
  groupMistakes,
  type Mistake,
  type MistakeBook,
  type MistakeGroup,
  type MistakeView,
} from '../../domain/progress/mistakes';
import type { RoundScope } from '../../domain/quiz/quizRequest';
import { useRemovals } from '../../hooks/queries/mistakes';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { GroupHeading } from './GroupHeading';
import { MistakeRow } from './MistakeRow';
import { RemovedRow } from './RemovedRow';
import { RoundCard } from './RoundCard';

const VIEWS: MistakeView[] = ['hardest', 'topic', 'law'];

interface Item {
  mistake: Mistake;
  isRemoved: boolean;
  /** The group that this item opens, if it is the first of one. */
  heading: MistakeGroup | null;
}

/** Removed mistakes keep their places, but count for no group. */
function arrange(book: MistakeBook, view: MistakeView, undoable: Mistake[]): Item[] {
  const removed = undoable.filter(({ id }) => !book.mistakes.some(mistake => mistake.id === id));
  return groupMistakes({ ...book, mistakes: [...book.mistakes, ...removed] }, view).flatMap(
    group => {
      const mistakes = group.mistakes.filter(mistake => !removed.includes(mistake));
      const heading = view !== 'hardest' && mistakes.length > 0 ? { ...group, mistakes } : null;
      return group.mistakes.map((mistake, index) => ({
        mistake,
        isRemoved: removed.includes(mistake),
        heading: index === 0 ? heading : null,
      }));
    },
  );
}

export function MistakeList({ book }: { book: MistakeBook }): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  const { removed, remove, undo } = useRemovals();
  const [view, setView] = useState<MistakeView>('hardest');
  const items = useMemo(() => arrange(book, view, removed), [book, view, removed]);

  const startRound = useCallback(
    (scope: RoundScope) => startQuiz({ kind: 'round', scope }),
    [startQuiz],
  );
  const renderItem = useCallback(
    ({ mistake, isRemoved, heading }: Item) => (
      <>
        {heading && <GroupHeading group={heading} onStart={startRound} />}
        {isRemoved ? (
          <RemovedRow mistake={mistake} onUndo={undo} />
        ) : (
          <MistakeRow key={mistake.id} mistake={mistake} onRemove={remove} />
        )}
      </>
    ),
    [startRound, undo, remove],
  );

  const chips = VIEWS.map(value => ({
    value,
    label: t(`mistakes.views.${value}`),
    testID: `view-${value}`,
  }));
  const header =
    book.mistakes.length === 0 ? (
      <Card>
        <AllClear />
      </Card>
    ) : (
      <>
        <RoundCard count={book.mistakes.length} onStart={startRound} />
        <Chips label={t('modes.mistakes')} chips={chips} chosen={view} onChoose={setView} />
      </>
    );
  return <List items={items} renderItem={renderItem} header={header} firstRows={3} />;
}
