import type { ReactElement } from 'react';
import { Loaded } from '../components/Loaded';
import { MarkButtons } from '../components/Marks/MarkButtons';
import { SolvedQuestion } from '../components/Question/SolvedQuestion';
import { Screen } from '../components/Screen';
import { labelOf } from '../domain/question';
import { useQuestion } from '../hooks/queries/questions';
import { useTexts } from '../i18n/texts';
import type { ScreenProps } from '../navigation/routes';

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
