import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Scroll } from '../../components/layout/Scroll';
import { Explanation } from '../../components/question/Explanation';
import { Options } from '../../components/question/Options';
import { QuestionCard } from '../../components/question/QuestionCard';
import { rightTextOf } from '../../domain/bank/question';
import { STREAK_AFTER } from '../../domain/progress/progress';
import { optionsInAttempt } from '../../domain/quiz/options';
import { isStudyMode } from '../../domain/quiz/quizRequest';
import { useRuntime } from '../../hooks/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScrollReset } from '../../hooks/useScrollReset';
import { layout } from '../../theme/layout';
import { afterFrame } from '../../utils/afterFrame';
import { LawSheet } from './LawSheet';
import { usePressOrigin } from './usePressOrigin';
import type { QuizControls } from './useQuizControls';
import { useSitting } from './useSitting';
import { Verdict } from './Verdict';

/** How much of the options stays in sight above a long explanation. */
const CONTEXT_HEIGHT = 96;

export function QuizQuestion({ onPick }: { onPick: QuizControls['pick'] }): ReactElement {
  const { quiz, overlay } = useRuntime();
  const { attempt, question } = useSitting(sitting => sitting);
  const scrolling = useScrollReset<ScrollView>(question.id, scroll =>
    scroll.scrollTo({ y: 0, animated: false }),
  );
  useAnnouncement(question.text);
  useEffect(() => afterFrame(quiz.readAhead), [quiz, question]);

  const isStudy = isStudyMode(attempt.mode);
  const revealed = isStudy ? attempt.answers.get(question.id) : undefined;
  const { isInMistakes, correctStreak } = question.progress;
  const streakBefore = isStudy && isInMistakes ? correctStreak : null;

  const [watchTouches, beganHere] = usePressOrigin(question.id);
  function pick(optionIndex: number): void {
    if (beganHere()) {
      onPick(question, optionIndex);
    }
  }

  async function showExplanation({ nativeEvent }: LayoutChangeEvent): Promise<void> {
    const y = nativeEvent.layout.y - CONTEXT_HEIGHT;
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    scrolling.ref.current?.scrollTo({ y, animated });
  }

  return (
    <Scroll {...scrolling}>
      <QuestionCard
        question={question}
        streak={revealed ? STREAK_AFTER[revealed.effect ?? 'none'] : streakBefore}
      />
      <View {...(!revealed && watchTouches)}>
        <Options
          options={optionsInAttempt(question, attempt)}
          onPick={revealed ? undefined : pick}
        />
      </View>
      {revealed && (
        <View key={question.id} onLayout={showExplanation} style={layout.stack}>
          <Explanation
            question={question}
            verdict={<Verdict answer={revealed} rightText={rightTextOf(question)} />}
            onOpenLaw={law => overlay.present(<LawSheet law={law} />)}
          />
        </View>
      )}
    </Scroll>
  );
}
