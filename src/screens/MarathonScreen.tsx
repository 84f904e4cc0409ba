import { useState, type ReactElement } from 'react';
import { Card } from '../components/Card';
import { Loaded } from '../components/Loaded';
import { CountStepper } from '../components/Marathon/CountStepper';
import { Toggle } from '../components/Marathon/Toggle';
import { Screen } from '../components/Screen';
import { Scroll } from '../components/Screen/Scroll';
import { StartFooter } from '../components/StartFooter';
import { TopicPicker } from '../components/TopicPicker';
import { countQuestions, type TopicSummary } from '../domain/question';
import { clampMarathonCount } from '../domain/quizRequest';
import { useTopics } from '../hooks/queries/topics';
import { useStartQuiz } from '../hooks/quiz/useStartQuiz';
import { useTexts } from '../i18n/texts';

const USUAL_COUNT = 20;

export function MarathonScreen(): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz('replace');
  const [chosen, setChosen] = useState<TopicSummary[]>([]);
  const [wanted, setWanted] = useState(USUAL_COUNT);
  const [shuffle, setShuffle] = useState(true);
  const pool = countQuestions(chosen);
  const count = clampMarathonCount(wanted, pool);
  return (
    <Screen title={t('modes.marathon')}>
      <Loaded query={useTopics()}>
        {topics => (
          <>
            <Scroll>
              <Card>
                <CountStepper count={count} onChange={setWanted} />
                <Toggle label={t('marathon.shuffle')} isOn={shuffle} onChange={setShuffle} />
              </Card>
              <TopicPicker topics={topics} chosen={chosen} onChange={setChosen} />
            </Scroll>
            <StartFooter
              count={count}
              onStart={() =>
                startQuiz({
                  kind: 'marathon',
                  topicIds: chosen.map(({ id }) => id),
                  count,
                  shuffle,
                })
              }
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
