import type { ReactElement } from 'react';
import type { Question } from '../../domain/bank/schema';
import { changesNewestFirst, cite, referenceTo, type ProvisionInDoc } from '../../domain/law';
import { rightTextOf } from '../../domain/question';
import { trainingOver } from '../../domain/quizRequest';
import { useOvertakenQuestions } from '../../hooks/queries/law';
import { useStartQuiz } from '../../hooks/quiz/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { useStack } from '../../navigation/routes';
import { Button } from '../Button';
import { TappableCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { Heading } from '../Heading';
import { LawDate } from '../Law/LawDate';
import { ThenAndNow, Version } from '../Law/ThenAndNow';
import { Loaded } from '../Loaded';
import { Notice } from '../Notice';
import { Scroll } from '../Screen/Scroll';
import { Text } from '../Text';

function ChangedAnswers({ questions }: { questions: Question[] }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const startQuiz = useStartQuiz();
  return (
    <>
      <Heading>{t('law.changedAnswers')}</Heading>
      <Notice icon="warning">{t('law.askCentre')}</Notice>
      <Button
        testID="start"
        label={t('law.study', { count: questions.length })}
        onPress={() => startQuiz(trainingOver(questions))}
      />
      {questions.map(question => (
        <TappableCard
          key={question.id}
          testID={`overtaken-${question.id}`}
          onPress={() => stack.navigate('QuestionDetail', { questionId: question.id })}
        >
          <Text variant="label">{question.text}</Text>
          <Version label={t('law.todaysAnswer')} isCurrent>
            {rightTextOf(question)}
          </Version>
          <Version label={t('law.oldTicket')}>{question.formerAnswer ?? ''}</Version>
        </TappableCard>
      ))}
    </>
  );
}

export function ChangesView({ provisions }: { provisions: ProvisionInDoc[] }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const changed = changesNewestFirst(provisions);
  return (
    <Loaded query={useOvertakenQuestions()}>
      {questions => (
        <Scroll>
          {questions.length > 0 && <ChangedAnswers questions={questions} />}
          {changed.length > 0 && <Heading>{t('law.changes')}</Heading>}
          {changed.map(provision => (
            <TappableCard
              key={provision.id}
              testID={`change-${provision.id}`}
              onPress={() => stack.navigate('Provision', { provisionId: provision.id })}
            >
              <Text variant="caption" color="muted">
                {cite(referenceTo(provision))}
              </Text>
              <Text variant="label">{provision.title}</Text>
              <ThenAndNow change={provision.change} />
            </TappableCard>
          ))}
          {questions.length + changed.length === 0 && (
            <EmptyState icon="law" title={t('common.nothingYet')} message={t('law.noChanges')} />
          )}
          <LawDate />
        </Scroll>
      )}
    </Loaded>
  );
}
