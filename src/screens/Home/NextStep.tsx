import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { countQuestions } from '../../domain/bank/question';
import type { Attempt } from '../../domain/quiz/attempt';
import type { HomeSummary } from '../../hooks/queries/home';
import { useStack } from '../../hooks/routes';
import { useBank } from '../../hooks/runtime';
import { useResumeQuiz } from '../../hooks/useResumeQuiz';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';

interface StepProps {
  title: string;
  children: ReactNode;
  action: string;
  onPress(): void;
  testID?: string;
}

function Step({ title, children, action, onPress, testID = 'take-step' }: StepProps): ReactElement {
  return (
    <Banner>
      <Text role="heading" variant="heading" color="onBanner">
        {title}
      </Text>
      <Text variant="small" color="onBannerMuted">
        {children}
      </Text>
      <Button testID={testID} label={action} onPress={onPress} />
    </Banner>
  );
}

function ResumeStep({ mode, categoryId, answers, total }: Attempt): ReactElement {
  const { t } = useTexts();
  const category = useBank().categories.find(({ id }) => id === categoryId);
  return (
    <Step
      testID="resume"
      title={t('home.resumeTitle')}
      action={t('home.resume')}
      onPress={useResumeQuiz()}
    >
      {`${t(`modes.${mode}`)} · ${category?.title}\n`}
      {t('quiz.answered', { part: answers.size, whole: total })}
    </Step>
  );
}

function MistakesStep({ mistakes, halfCleared }: HomeSummary): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  return (
    <Step
      title={t('home.mistakesTitle', { count: mistakes })}
      action={t('home.mistakesAction')}
      onPress={() => startQuiz({ kind: 'round', scope: { by: 'all' } })}
    >
      {halfCleared > 0 ? t('home.halfCleared', { count: halfCleared }) : t('mistakes.rule')}
    </Step>
  );
}

function LearningStep({ stages }: HomeSummary): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const part = stages.reduce((sum, stage) => sum + stage.learnedCount, 0);
  const whole = countQuestions(stages);
  return part < whole ? (
    <Step
      title={t('home.trainingTitle')}
      action={t(part > 0 ? 'home.trainingContinue' : 'home.trainingAction')}
      onPress={() => stack.navigate('Training')}
    >
      {t('training.learned', { part, whole })}
    </Step>
  ) : (
    <Step
      title={t('home.examTitle')}
      action={t('exam.take')}
      onPress={() => stack.navigate('ExamSetup')}
    >
      {t('home.examMessage')}
    </Step>
  );
}

/** Offers one thing: Resume, else the user's mistakes, else Training, else an exam. */
export function NextStep({ summary }: { summary: HomeSummary }): ReactElement {
  if (summary.paused) {
    return <ResumeStep {...summary.paused} />;
  }
  return summary.mistakes > 0 ? <MistakesStep {...summary} /> : <LearningStep {...summary} />;
}
