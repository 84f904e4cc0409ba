import type { ReactElement, ReactNode } from 'react';
import { ProvisionText } from '../../components/law/ProvisionText';
import { Footer } from '../../components/layout/Bar';
import { List } from '../../components/layout/List';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { ProgressMark } from '../../components/question/ProgressMark';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { LinkCard } from '../../components/ui/LinkCard';
import { Text } from '../../components/ui/Text';
import type { ProvisionQuestion } from '../../db/law';
import {
  findProvision,
  headingOf,
  type LawLibrary,
  type ProvisionInDoc,
} from '../../domain/law/law';
import { trainingOver } from '../../domain/quiz/quizRequest';
import { useLawLibrary, useProvisionQuestions } from '../../hooks/queries/law';
import type { ScreenProps } from '../../hooks/routes';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { ReadingFooter } from './ReadingFooter';

interface Props {
  provision: ProvisionInDoc;
  library: LawLibrary;
  questions: ProvisionQuestion[];
}

function ProvisionWithQuestions({ provision, library, questions }: Props): ReactElement {
  const { t } = useTexts();
  const open = useOpenQuestion(questions);
  const openLaw = useOpenLaw();
  return (
    <List
      items={questions}
      header={
        <>
          <ProvisionText provision={provision} library={library} onOpenLaw={openLaw} />
          <Heading>{t('law.questions')}</Heading>
        </>
      }
      empty={<Text color="muted">{t('law.noQuestions')}</Text>}
      renderItem={({ id, text, progress }) => (
        <LinkCard
          testID={`question-${id}`}
          leading={<ProgressMark progress={progress} />}
          onPress={() => open(id)}
        >
          <Text variant="small">{text}</Text>
        </LinkCard>
      )}
    />
  );
}

function StudyFooter({ questions }: Pick<Props, 'questions'>): ReactNode {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  return (
    questions.length > 0 && (
      <Footer>
        <Button
          testID="start"
          label={t('law.study', { count: questions.length })}
          onPress={() => startQuiz(trainingOver(questions))}
        />
      </Footer>
    )
  );
}

export function ProvisionScreen({ route }: ScreenProps<'Provision'>): ReactElement {
  const { t } = useTexts();
  const { provisionId, isReading } = route.params;
  const libraryQuery = useLawLibrary();
  const questionsQuery = useProvisionQuestions(provisionId);
  const provision = libraryQuery.data && findProvision(libraryQuery.data, provisionId);
  return (
    <Screen title={provision ? headingOf(provision.citation) : t('law.provision')}>
      <Loaded query={libraryQuery}>
        {library => (
          <Loaded query={questionsQuery}>
            {questions =>
              provision && (
                <>
                  <ProvisionWithQuestions
                    provision={provision}
                    library={library}
                    questions={questions}
                  />
                  {isReading ? (
                    <ReadingFooter provision={provision} library={library} />
                  ) : (
                    <StudyFooter questions={questions} />
                  )}
                </>
              )
            }
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
