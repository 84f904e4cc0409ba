import { useState, type ReactElement } from 'react';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { Scroll } from '../components/layout/Scroll';
import { ModeHint } from '../components/study/ModeHint';
import { ResumeBar } from '../components/study/ResumeBar';
import { StartFooter } from '../components/study/StartFooter';
import { TopicPicker } from '../components/study/TopicPicker';
import { countQuestions, type TopicSummary } from '../domain/bank/question';
import { useTopics } from '../hooks/queries/topics';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';

export function TopicsScreen(): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz('replace');
  const [chosen, setChosen] = useState<TopicSummary[]>([]);
  return (
    <Screen title={t('modes.topics')}>
      <ResumeBar mode="topics" />
      <Loaded query={useTopics()}>
        {topics => (
          <>
            <Scroll>
              <ModeHint mode="topics" />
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
