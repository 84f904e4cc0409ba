import { useState, type ReactElement } from 'react';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { Scroll } from '../components/layout/Scroll';
import { ModeHint } from '../components/study/ModeHint';
import { ResumeBar } from '../components/study/ResumeBar';
import { StartFooter } from '../components/study/StartFooter';
import { TopicPicker } from '../components/study/TopicPicker';
import { countChosen } from '../domain/bank/question';
import { useTopics } from '../hooks/queries/topics';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';

export function TopicsScreen(): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz('replace');
  const [topicIds, setTopicIds] = useState<string[]>([]);
  return (
    <Screen title={t('modes.topics')}>
      <ResumeBar mode="topics" />
      <Loaded query={useTopics()}>
        {topics => (
          <>
            <Scroll>
              <ModeHint mode="topics" />
              <TopicPicker topics={topics} chosenIds={topicIds} onChange={setTopicIds} />
            </Scroll>
            <StartFooter
              count={countChosen(topics, topicIds)}
              onStart={() => startQuiz({ kind: 'topics', topicIds })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
