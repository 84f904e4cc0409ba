import type { ReactElement } from 'react';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { MarkButtons } from '../components/question/MarkButtons';
import { SolvedQuestion } from '../components/question/SolvedQuestion';
import { labelOf } from '../domain/bank/question';
import { useQuestion } from '../hooks/queries/questions';
import type { ScreenProps } from '../hooks/routes';
import { useTexts } from '../i18n/texts';

export function QuestionDetailScreen({ route }: ScreenProps<'QuestionDetail'>): ReactElement {
  const { t } = useTexts();
  const { questionId } = route.params;
  const query = useQuestion(questionId);
  return (
    <Screen
      title={t('question.title', { label: query.data ? labelOf(query.data) : '' })}
      actions={<MarkButtons questionId={questionId} />}
    >
      <Loaded query={query}>{question => <SolvedQuestion question={question} />}</Loaded>
    </Screen>
  );
}
