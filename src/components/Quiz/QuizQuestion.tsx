import { useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { optionsInAttempt } from '../../domain/options';
import { STREAK_AFTER } from '../../domain/progress';
import { rightTextOf } from '../../domain/question';
import { isStudyMode } from '../../domain/quizRequest';
import type { QuizControls } from '../../hooks/quiz/useQuizControls';
import { useRuntime } from '../../hooks/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Sitting } from '../../store/quiz';
import { layout } from '../../theme/layout';
import { LawSheet } from '../Law/LawSheet';
import { Explanation } from '../Question/Explanation';
import { Options } from '../Question/Options';
import { QuestionCard } from '../Question/QuestionCard';
import { Scroll } from '../Screen/Scroll';
import { Verdict } from './Verdict';

/** How much of the options stays in sight above a long explanation. */
const CONTEXT_HEIGHT = 96;

interface Props extends Sitting {
  onPick: QuizControls['pick'];
}

export function QuizQuestion({ attempt, question, onPick }: Props): ReactElement {
  const { overlay } = useRuntime();
  const scroll = useRef<ScrollView>(null);
  useAnnouncement(question.text);

  const isStudy = isStudyMode(attempt.mode);
  const revealed = isStudy ? attempt.answers.get(question.id) : undefined;
  const { isInMistakes, correctStreak } = question.progress;
  const streakBefore = isStudy && isInMistakes ? correctStreak : null;

  async function showExplanation({ nativeEvent }: LayoutChangeEvent): Promise<void> {
    const y = nativeEvent.layout.y - CONTEXT_HEIGHT;
    scroll.current?.scrollTo({ y, animated: !(await AccessibilityInfo.isReduceMotionEnabled()) });
  }

  return (
    <Scroll ref={scroll}>
      <QuestionCard
        question={question}
        streak={revealed ? STREAK_AFTER[revealed.effect ?? 'none'] : streakBefore}
      />
      <Options
        options={optionsInAttempt(question, attempt)}
        onPick={revealed ? undefined : index => onPick(question, index)}
      />
      {revealed && (
        <View onLayout={showExplanation} style={layout.stack}>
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
