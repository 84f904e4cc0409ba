import type { ReactElement } from 'react';
import { Footer } from '../components/layout/Bar';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { MarkButtons } from '../components/question/MarkButtons';
import { SolvedQuestion } from '../components/question/SolvedQuestion';
import { Button } from '../components/ui/Button';
import { wordingIn } from '../domain/quiz/attempt';
import { sectionsOf } from '../domain/quiz/result';
import { useQuestion } from '../hooks/queries/questions';
import { useResult } from '../hooks/queries/result';
import type { ScreenProps } from '../hooks/routes';
import { useTexts } from '../i18n/texts';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTexts();
  const { attemptId, questionId, isWhole } = route.params;
  const result = useResult(attemptId).data;
  const listed = result ? sectionsOf(result, isWhole).flatMap(({ questions }) => questions) : [];
  const number = listed.findIndex(({ id }) => id === questionId) + 1;
  const next = listed[number];
  return (
    <Screen
      title={t('question.review', { part: number, whole: listed.length })}
      actions={<MarkButtons questionId={questionId} />}
    >
      <Loaded query={useQuestion(questionId)}>
        {question => (
          <>
            <SolvedQuestion
              question={question}
              wording={result ? wordingIn(result.attempt, question.id) : 'plain'}
              answer={result?.attempt.answers.get(question.id)}
            />
            <Footer>
              {next ? (
                <Button
                  testID="next"
                  label={t('quiz.next')}
                  onPress={() => navigation.setParams({ questionId: next.id })}
                />
              ) : (
                <Button
                  testID="to-result"
                  label={t('question.toResult')}
                  onPress={navigation.goBack}
                />
              )}
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
