import type { ReactElement } from 'react';
import { ProvisionText } from '../components/law/ProvisionText';
import { Footer } from '../components/layout/Bar';
import { List } from '../components/layout/List';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { ProgressMark } from '../components/question/ProgressMark';
import { Button } from '../components/ui/Button';
import { Heading } from '../components/ui/Heading';
import { LinkCard } from '../components/ui/LinkCard';
import { Text } from '../components/ui/Text';
import { headingOf, type ProvisionInDoc } from '../domain/law/law';
import { trainingOver } from '../domain/quiz/quizRequest';
import { useLawLibrary, useProvisionQuestions } from '../hooks/queries/law';
import { useStack, type ScreenProps } from '../hooks/routes';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';

function ProvisionWithQuestions({ provision }: { provision: ProvisionInDoc }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const startQuiz = useStartQuiz();
  return (
    <Loaded query={useProvisionQuestions(provision.id)}>
      {questions => (
        <>
          <List
            items={questions}
            firstRows={3}
            header={
              <>
                <ProvisionText provision={provision} />
                <Heading>{t('law.questions')}</Heading>
              </>
            }
            empty={<Text color="muted">{t('law.noQuestions')}</Text>}
            renderItem={({ id, text, progress }) => (
              <LinkCard
                testID={`question-${id}`}
                leading={<ProgressMark progress={progress} />}
                onPress={() => stack.navigate('QuestionDetail', { questionId: id })}
              >
                <Text variant="small">{text}</Text>
              </LinkCard>
            )}
          />
          {questions.length > 0 && (
            <Footer>
              <Button
                testID="start"
                label={t('law.study', { count: questions.length })}
                onPress={() => startQuiz(trainingOver(questions))}
              />
            </Footer>
          )}
        </>
      )}
    </Loaded>
  );
}

export function ProvisionScreen({ route }: ScreenProps<'Provision'>): ReactElement {
  const { t } = useTexts();
  const library = useLawLibrary();
  const provision = library.data?.provisions.find(({ id }) => id === route.params.provisionId);
  return (
    <Screen title={provision ? headingOf(provision.citation) : t('law.provision')}>
      <Loaded query={library}>
        {() => provision && <ProvisionWithQuestions provision={provision} />}
      </Loaded>
    </Screen>
  );
}
