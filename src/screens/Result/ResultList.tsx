import { useMemo, type ReactElement } from 'react';
import { LawReferenceButton } from '../../components/law/LawReferenceButton';
import { List } from '../../components/layout/List';
import { StreakDots } from '../../components/question/StreakDots';
import { WrongPick } from '../../components/question/WrongPick';
import { AllClear } from '../../components/study/AllClear';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { LinkCard } from '../../components/ui/LinkCard';
import { Text } from '../../components/ui/Text';
import { cite, type LawReference } from '../../domain/law/law';
import { STREAK_AFTER } from '../../domain/progress/progress';
import {
  lawToReread,
  outcomesOf,
  questionsWith,
  type AnsweredQuestion,
  type AttemptResult,
  type Outcome,
} from '../../domain/quiz/result';
import { useStack } from '../../hooks/routes';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { useTexts } from '../../i18n/texts';
import { ScoreCard } from './ScoreCard';

type Item =
  | { kind: 'heading'; outcome: Outcome }
  | { kind: 'question'; question: AnsweredQuestion }
  | { kind: 'law'; law: LawReference };

function sectionOf(result: AttemptResult, outcome: Outcome): Item[] {
  const questions = questionsWith(result, outcome);
  if (questions.length === 0) {
    return [];
  }
  const laws =
    result.attempt.mode === 'mistakes' && outcome === 'wrong' ? lawToReread(questions) : [];
  return [
    { kind: 'heading', outcome },
    ...questions.map((question): Item => ({ kind: 'question', question })),
    ...laws.map((law): Item => ({ kind: 'law', law })),
  ];
}

export function ResultList({ result }: { result: AttemptResult }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const openLaw = useOpenLaw();
  const { attempt, mistakeCount } = result;
  const isRound = attempt.mode === 'mistakes';
  const items = useMemo(
    () => outcomesOf(result.attempt).flatMap(outcome => sectionOf(result, outcome)),
    [result],
  );

  function renderQuestion({ id, text, answer }: AnsweredQuestion): ReactElement {
    return (
      <LinkCard
        testID={`review-${id}`}
        leading={
          isRound ? (
            <StreakDots streak={STREAK_AFTER[answer.effect ?? 'none'] ?? 0} />
          ) : (
            <Icon name="wrong" color="danger" size={24} />
          )
        }
        onPress={() => stack.navigate('Review', { attemptId: attempt.id, questionId: id })}
      >
        <Text variant="small">{text}</Text>
        {!answer.isCorrect && <WrongPick text={answer.chosenText} />}
      </LinkCard>
    );
  }

  function renderItem(item: Item): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <Heading>
            {isRound ? t(`result.outcomes.${item.outcome}`) : t('result.wrongAnswers')}
          </Heading>
        );
      case 'question':
        return renderQuestion(item.question);
      case 'law':
        return (
          <LawReferenceButton
            law={item.law}
            label={t('result.reread', { citation: cite(item.law) })}
            onOpen={openLaw}
          />
        );
    }
  }

  const header = (
    <>
      <ScoreCard result={result} />
      {isRound && mistakeCount === 0 && (
        <Card>
          <AllClear />
        </Card>
      )}
    </>
  );
  return <List items={items} renderItem={renderItem} header={header} firstRows={4} />;
}
