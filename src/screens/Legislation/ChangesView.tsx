import type { ReactElement } from 'react';
import { LawDate } from '../../components/law/LawDate';
import { ThenAndNow } from '../../components/law/ThenAndNow';
import { Loaded } from '../../components/layout/Loaded';
import { Scroll } from '../../components/layout/Scroll';
import { Aside } from '../../components/ui/Aside';
import { Button } from '../../components/ui/Button';
import { TappableCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { Question } from '../../domain/bank/schema';
import { rightTextOf } from '../../domain/bank/wording';
import { changesNewestFirst, cite, referenceTo, type ProvisionInDoc } from '../../domain/law/law';
import { trainingOver } from '../../domain/quiz/quizRequest';
import { useOvertakenQuestions } from '../../hooks/queries/law';
import { useStack } from '../../hooks/routes';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';

function ChangedAnswers({ questions }: { questions: Question[] }): ReactElement {
  const { t } = useTexts();
  const open = useOpenQuestion(questions);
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
          onPress={() => open(question.id)}
        >
          <Text variant="label">{question.text}</Text>
          <Aside label={t('law.todaysAnswer')} isRight>
            {rightTextOf(question)}
          </Aside>
          <Aside label={t('law.oldTicket')}>{question.formerAnswer ?? ''}</Aside>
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
