import type { ReactElement } from 'react';
import { Footer } from '../components/layout/Bar';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { LawToday } from '../components/question/LawToday';
import { MarkButtons } from '../components/question/MarkButtons';
import { Options } from '../components/question/Options';
import { SolvedQuestion } from '../components/question/SolvedQuestion';
import { Card } from '../components/ui/Card';
import { Heading } from '../components/ui/Heading';
import { IconButton } from '../components/ui/IconButton';
import { Later } from '../components/ui/Later';
import { Text } from '../components/ui/Text';
import { labelOf } from '../domain/bank/question';
import type { Question } from '../domain/bank/schema';
import { wordingOf } from '../domain/bank/wording';
import { optionsOf } from '../domain/quiz/options';
import { useQuestion } from '../hooks/queries/questions';
import type { ScreenProps } from '../hooks/routes';
import { useTexts } from '../i18n/texts';
import { layout } from '../theme/layout';

function ExamWording({ question }: { question: Question }): ReactElement {
  const wording = wordingOf(question, 'exam');
  const { t } = useTexts();
  return (
    <>
      <Heading>{t('question.examWording')}</Heading>
      <Card>
        <Text testID="exam-wording" variant="question">
          {wording.text}
        </Text>
      </Card>
      <Options questionId={question.id} options={optionsOf(wording)} />
      <LawToday question={question} wording="exam" />
    </>
  );
}

export function QuestionDetailScreen({
  route,
  navigation,
}: ScreenProps<'QuestionDetail'>): ReactElement {
  const { t } = useTexts();
  const { questionId, listedIds } = route.params;
  const query = useQuestion(questionId);
  const place = listedIds.indexOf(questionId);

  function renderStep(name: 'previous' | 'next', to: string | undefined): ReactElement {
    return (
      <IconButton
        testID={name}
        icon={name === 'next' ? 'forward' : 'back'}
        color={to === undefined ? 'faint' : 'text'}
        label={t(`question.${name}`)}
        disabled={to === undefined}
        onPress={() => navigation.setParams({ questionId: to })}
        style={layout.grow}
      />
    );
  }

  return (
    <Screen
      title={t('question.title', { label: query.data ? labelOf(query.data) : '' })}
      actions={<MarkButtons questionId={questionId} isRetired={query.data?.retired} />}
    >
      <Loaded query={query}>
        {question => (
          <SolvedQuestion question={question} wording="plain">
            {question.examWording && (
              <Later>
                <ExamWording question={question} />
              </Later>
            )}
          </SolvedQuestion>
        )}
      </Loaded>
      {listedIds.length > 1 && (
        <Footer>
          <Card isFlush style={layout.row}>
            {renderStep('previous', listedIds[place - 1])}
            <Text variant="label">
              {t('common.outOf', { part: place + 1, whole: listedIds.length })}
            </Text>
            {renderStep('next', listedIds[place + 1])}
          </Card>
        </Footer>
      )}
    </Screen>
  );
}
