import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Loaded } from '../components/Loaded';
import { MarkButtons } from '../components/Marks/MarkButtons';
import { SolvedQuestion } from '../components/Question/SolvedQuestion';
import { Screen } from '../components/Screen';
import { Footer } from '../components/Screen/Bar';
import { questionsToReview } from '../domain/result';
import { useQuestion } from '../hooks/queries/questions';
import { useResult } from '../hooks/queries/result';
import { useTexts } from '../i18n/texts';
import type { ScreenProps } from '../navigation/routes';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTexts();
  const { attemptId, questionId } = route.params;
  const result = useResult(attemptId).data;
  const listed = result ? questionsToReview(result) : [];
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
            <SolvedQuestion question={question} answer={result?.attempt.answers.get(question.id)} />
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
