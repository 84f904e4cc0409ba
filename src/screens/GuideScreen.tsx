import { Fragment, useRef, type ReactElement, type ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Summary } from '../components/law/Summary';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { Scroll } from '../components/layout/Scroll';
import { Card } from '../components/ui/Card';
import { LinkRow } from '../components/ui/LinkRow';
import { Text } from '../components/ui/Text';
import { useGuide } from '../hooks/queries/guide';
import { useOvertakenQuestions } from '../hooks/queries/law';
import { useTopics } from '../hooks/queries/topics';
import { useStack, type ScreenProps } from '../hooks/routes';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';

function TopicLink({ topicId }: { topicId: string }): ReactNode {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  const topic = useTopics().data?.find(({ id }) => id === topicId);
  return (
    topic && (
      <LinkRow
        testID={`stage-${topicId}`}
        icon="training"
        label={topic.title}
        detail={t('guide.practise')}
        onPress={() => startQuiz({ kind: 'stage', topicId })}
      />
    )
  );
}

function ChangesLink(): ReactNode {
  const { t } = useTexts();
  const stack = useStack();
  return (
    Boolean(useOvertakenQuestions().data?.length) && (
      <LinkRow
        testID="open-changes"
        icon="law"
        label={t('law.changedAnswers')}
        detail={t('guide.changes')}
        onPress={() => stack.push('Legislation', { view: 'changes' })}
      />
    )
  );
}

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement {
  const { t } = useTexts();
  const scroll = useRef<ScrollView>(null);
  const bringToTop = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  return (
    <Screen title={t('guide.title')}>
      <Loaded query={useGuide()}>
        {sections => (
          <Scroll ref={scroll}>
            {sections.map(({ title, text, topicId }, index) => (
              <Fragment key={index}>
                <Card
                  testID="guide-section"
                  onLayout={index === route.params?.section ? bringToTop : undefined}
                >
                  <Text role="heading" variant="header">
                    {title}
                  </Text>
                  <Summary text={text} />
                </Card>
                {topicId !== null && <TopicLink topicId={topicId} />}
              </Fragment>
            ))}
            <ChangesLink />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
