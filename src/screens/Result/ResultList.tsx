import { useState, type ReactElement } from 'react';
import { LawReferenceButton } from '../../components/law/LawReferenceButton';
import { List } from '../../components/layout/List';
import { Heading } from '../../components/ui/Heading';
import { LinkRow } from '../../components/ui/LinkRow';
import { cite, type LawReference } from '../../domain/law/law';
import type { NextStep } from '../../domain/progress/nextStep';
import type { Readiness } from '../../domain/progress/readiness';
import {
  lawToReread,
  mistakesLeftBy,
  sectionsOf,
  type AskedQuestion,
  type AttemptResult,
  type Outcome,
  type ResultSection,
} from '../../domain/quiz/result';
import { useStack } from '../../hooks/routes';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { useTexts } from '../../i18n/texts';
import { ReadinessSummary } from './ReadinessSummary';
import { isOwnStep, OwnMistakesButton } from './ResultActions';
import { ResultRow } from './ResultRow';
import { ScoreCard } from './ScoreCard';

type Item = { id: string } & (
  | { kind: 'heading'; outcome: Outcome }
  | { kind: 'question'; question: AskedQuestion }
  | { kind: 'law'; law: LawReference }
  | { kind: 'ownMistakes' | 'showAll' }
);

function itemsOf({ outcome, questions }: ResultSection, isRound: boolean): Item[] {
  const laws = isRound && outcome === 'wrong' ? lawToReread(questions) : [];
  return [
    { id: `heading-${outcome}`, kind: 'heading', outcome },
    ...questions.map((question): Item => ({
      id: `question-${question.id}`,
      kind: 'question',
      question,
    })),
    ...laws.map((law, index): Item => ({ id: `law-${index}`, kind: 'law', law })),
  ];
}

interface Props {
  result: AttemptResult;
  step: NextStep;
  readiness: Readiness;
}

export function ResultList({ result, step, readiness }: Props): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const openLaw = useOpenLaw();
  const { attempt } = result;
  const isRound = attempt.mode === 'mistakes';
  const [isWhole, setWhole] = useState(() => sectionsOf(result, false).length === 0);
  const sections = sectionsOf(result, isWhole);
  const isOffered = {
    ownMistakes: mistakesLeftBy(result).length > 0 && !isOwnStep({ result, step }),
    showAll: sections.flatMap(({ questions }) => questions).length < attempt.total,
  };
  const items = [
    ...sections.flatMap(section => itemsOf(section, isRound)),
    ...(['ownMistakes', 'showAll'] as const).flatMap(kind =>
      isOffered[kind] ? { id: kind, kind } : [],
    ),
  ];

  function renderItem(item: Item): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <Heading>
            {t(
              item.outcome === 'wrong' && !isRound
                ? 'result.wrongAnswers'
                : `result.outcomes.${item.outcome}`,
            )}
          </Heading>
        );
      case 'question': {
        const review = { attemptId: attempt.id, questionId: item.question.id, isWhole };
        return (
          <ResultRow
            attempt={attempt}
            question={item.question}
            onPress={() => stack.navigate('Review', review)}
          />
        );
      }
      case 'law':
        return (
          <LawReferenceButton
            law={item.law}
            label={t('result.reread', { citation: cite(item.law) })}
            onOpen={openLaw}
          />
        );
      case 'ownMistakes':
        return <OwnMistakesButton result={result} step={step} />;
      case 'showAll':
        return (
          <LinkRow
            testID="show-all"
            icon="questions"
            label={t('result.showAll', { size: attempt.total })}
            onPress={() => setWhole(true)}
          />
        );
    }
  }

  return (
    <List
      items={items}
      renderItem={renderItem}
      header={
        <>
          <ScoreCard result={result} />
          <ReadinessSummary readiness={readiness} />
        </>
      }
    />
  );
}
