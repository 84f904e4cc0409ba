import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Heading } from '../components/Heading';
import { ProvisionText } from '../components/Law/ProvisionText';
import { LinkCard } from '../components/LinkCard';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { Footer } from '../components/Screen/Bar';
import { List } from '../components/Screen/List';
import { ProgressMark } from '../components/Streak/ProgressMark';
import { Text } from '../components/Text';
import { headingOf, type ProvisionInDoc } from '../domain/law';
import { trainingOver } from '../domain/quizRequest';
import { useLawLibrary, useProvisionQuestions } from '../hooks/queries/law';
import { useStartQuiz } from '../hooks/quiz/useStartQuiz';
import { useTexts } from '../i18n/texts';
import { useStack, type ScreenProps } from '../navigation/routes';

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
