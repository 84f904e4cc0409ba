import { useState, type ReactElement } from 'react';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { ModeHint } from '../../components/study/ModeHint';
import { ResumeBar } from '../../components/study/ResumeBar';
import { StartFooter } from '../../components/study/StartFooter';
import { TopicPicker } from '../../components/study/TopicPicker';
import { Card } from '../../components/ui/Card';
import { countChosen } from '../../domain/bank/question';
import { clampMarathonCount } from '../../domain/quiz/marathon';
import { useTopics } from '../../hooks/queries/topics';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { useTheme } from '../../theme/theme';
import { CountStepper } from './CountStepper';
import { Toggle } from './Toggle';

const USUAL_COUNT = 20;

export function MarathonScreen(): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz('replace');
  const query = useTopics();
  const [topicIds, setTopicIds] = useState<string[]>([]);
  const [wanted, setWanted] = useState(USUAL_COUNT);
  const [shuffle, setShuffle] = useState(true);
  const pool = countChosen(query.data, topicIds);
  const count = clampMarathonCount(wanted, pool);
  const { isCramped } = useTheme();
  const settings = pool > 0 && (
    <Card>
      <CountStepper count={count} pool={pool} onChange={setWanted} />
      <Toggle label={t('marathon.shuffle')} isOn={shuffle} onChange={setShuffle} />
    </Card>
  );
  return (
    <Screen title={t('modes.marathon')}>
      <ResumeBar mode="marathon" />
      <Loaded query={query}>
        {topics => (
          <>
            <Scroll>
              <ModeHint mode="marathon" />
              <TopicPicker topics={topics} chosenIds={topicIds} onChange={setTopicIds} />
              {isCramped && settings}
            </Scroll>
            <StartFooter
              settings={!isCramped && settings}
              count={count}
              onStart={() => startQuiz({ kind: 'marathon', topicIds, count, shuffle })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
