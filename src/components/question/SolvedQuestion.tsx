import type { ReactElement, ReactNode } from 'react';
import type { FullQuestion } from '../../domain/bank/question';
import { wordingOf, type WordingKind } from '../../domain/bank/wording';
import { missesOf } from '../../domain/progress/progress';
import type { Answer } from '../../domain/quiz/attempt';
import { optionsOf } from '../../domain/quiz/options';
import { useProgress } from '../../hooks/queries/progress';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { useTexts } from '../../i18n/texts';
import { Scroll } from '../layout/Scroll';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Explanation } from './Explanation';
import { LawToday } from './LawToday';
import { Options } from './Options';
import { QuestionCard } from './QuestionCard';
import { StreakLine } from './StreakLine';

interface Props {
  question: FullQuestion;
  wording: WordingKind;
  answer?: Answer;
  children?: ReactNode;
}

/** A question to read, with its right answer. Looking at it moves no progress. */
export function SolvedQuestion({ question, wording, answer, children }: Props): ReactElement {
  const { t } = useTexts();
  const progress = useProgress(question.id);
  return (
    <Scroll key={question.id}>
      {question.retired && <Notice icon="archive">{t('question.archived')}</Notice>}
      <QuestionCard question={question} wording={wording} />
      {answer?.chosenIndex === null && <Notice icon="blank">{t('question.leftBlank')}</Notice>}
      <Options questionId={question.id} options={optionsOf(wordingOf(question, wording), answer)} />
      <LawToday question={question} wording={wording} />
      <Explanation question={question} onOpenLaw={useOpenLaw()} />
      {progress?.isInMistakes && !question.retired && (
        <Card testID="streak">
          <Text variant="label">{t('streak.inMistakes')}</Text>
          <StreakLine streak={progress.correctStreak} misses={missesOf(progress)} />
        </Card>
      )}
      {children}
    </Scroll>
  );
}
