import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Scroll } from '../../components/layout/Scroll';
import { Explanation } from '../../components/question/Explanation';
import { Options } from '../../components/question/Options';
import { QuestionCard } from '../../components/question/QuestionCard';
import { StreakDots } from '../../components/question/StreakDots';
import type { FullQuestion } from '../../domain/bank/question';
import { wordingOf } from '../../domain/bank/wording';
import { currentIdOf, toNextBlank, wordingIn, type Attempt } from '../../domain/quiz/attempt';
import { optionsInAttempt } from '../../domain/quiz/options';
import { isStudyMode } from '../../domain/quiz/quizRequest';
import { prefetchProgress, useProgress } from '../../hooks/queries/progress';
import { prefetchQuestion } from '../../hooks/queries/questions';
import { useRuntime } from '../../hooks/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSafely } from '../../hooks/useSafely';
import { layout } from '../../theme/layout';
import { afterFrame } from '../../utils/afterFrame';
import { useAttempt } from './useAttempt';
import { useVerdictInSight } from './useVerdictInSight';
import { Verdict } from './Verdict';

/** Reads the likely next question while the user thinks, so that a tap waits only for its write. */
function useReadAhead(attempt: Attempt, isRevealed: boolean): void {
  const runtime = useRuntime();
  const nextId = currentIdOf(toNextBlank(attempt));
  useEffect(
    () =>
      afterFrame(() => {
        void prefetchQuestion(runtime, nextId);
        if (isRevealed) {
          void prefetchProgress(runtime, nextId);
        }
      }),
    [runtime, nextId, isRevealed],
  );
}

function Streak({ questionId }: { questionId: string }): ReactNode {
  const progress = useProgress(questionId);
  return progress?.isInMistakes && <StreakDots streak={progress.correctStreak} />;
}

export function QuizQuestion({ question }: { question: FullQuestion }): ReactElement {
  const { quiz, overlay } = useRuntime();
  const safely = useSafely();
  const attempt = useAttempt(whole => whole);
  const { id } = question;
  const wording = wordingIn(attempt, id);
  const isStudy = isStudyMode(attempt.mode);
  const revealed = isStudy ? attempt.answers.get(id) : undefined;
  const { scrolling, frameRef, markedRef, verdictRef, isRightHidden, expectVerdict, showVerdict } =
    useVerdictInSight(id);
  useAnnouncement(wordingOf(question, wording).text);
  useReadAhead(attempt, revealed !== undefined);

  function pick(optionIndex: number): void {
    expectVerdict();
    void safely(() => quiz.pick(question, optionIndex));
  }

  return (
    <View ref={frameRef} collapsable={false} style={layout.fill}>
      <Scroll {...scrolling}>
        <QuestionCard
          question={question}
          wording={wording}
          corner={isStudy && <Streak questionId={id} />}
        />
        <Options
          questionId={id}
          options={optionsInAttempt(question, attempt)}
          markedRef={revealed && markedRef}
          onPick={revealed ? undefined : pick}
        />
        {revealed && (
          <View key={id} ref={verdictRef} onLayout={showVerdict} style={layout.stack}>
            <Explanation
              question={question}
              verdict={
                <Verdict
                  answer={revealed}
                  question={question}
                  wording={wording}
                  repeatsRight={isRightHidden}
                />
              }
              onOpenLaw={law => overlay.present({ kind: 'law', law })}
            />
          </View>
        )}
      </Scroll>
    </View>
  );
}
