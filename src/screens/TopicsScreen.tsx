import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { Scroll } from '../components/Screen/Scroll';
import { StartFooter } from '../components/StartFooter';
import { TopicPicker } from '../components/TopicPicker';
import { countQuestions, type TopicSummary } from '../domain/question';
import { useTopics } from '../hooks/queries/topics';
import { useStartQuiz } from '../hooks/quiz/useStartQuiz';

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const startQuiz = useStartQuiz('replace');
  const [chosen, setChosen] = useState<TopicSummary[]>([]);
  return (
    <Screen title={t('modes.topics')}>
      <Loaded query={useTopics()}>
        {topics => (
          <>
            <Scroll>
              <TopicPicker topics={topics} chosen={chosen} onChange={setChosen} />
            </Scroll>
            <StartFooter
              count={countQuestions(chosen)}
              onStart={() => startQuiz({ kind: 'topics', topicIds: chosen.map(({ id }) => id) })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
