import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footer } from '../components/layout/Bar';
import { Screen } from '../components/layout/Screen';
import { Scroll } from '../components/layout/Scroll';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Disc } from '../components/ui/Disc';
import { Notice } from '../components/ui/Notice';
import { Text } from '../components/ui/Text';
import { useBank } from '../hooks/runtime';
import { useDuration } from '../hooks/useDuration';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';
import type { IconName } from '../theme/icons';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/theme';

interface RuleProps {
  icon: IconName;
  rule: string;
  detail: string;
}

function Rule({ icon, rule, detail }: RuleProps): ReactElement {
  const { isCramped } = useTheme();
  return (
    <Card accessible style={layout.row}>
      {!isCramped && <Disc icon={icon} color="discNavy" ink="onDisc" />}
      <View style={layout.fill}>
        <Text variant="header">{rule}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

export function ExamSetupScreen(): ReactElement {
  const { t } = useTexts();
  const { examQuestionCount, examMaxErrors, examTimeLimitSec } = useBank();
  const startQuiz = useStartQuiz('replace');
  const timeLimit = useDuration(examTimeLimitSec);
  const errors =
    examMaxErrors > 0
      ? t('exam.errorsAllowed', { count: examMaxErrors })
      : t('exam.noErrorsAllowed');
  return (
    <Screen title={t('modes.exam')}>
      <Scroll>
        <Rule
          icon="questions"
          rule={t('common.questions', { count: examQuestionCount })}
          detail={t('exam.drawn')}
        />
        <Rule icon="target" rule={errors} detail={t('exam.blanksAreWrong')} />
        <Rule icon="exam" rule={timeLimit} detail={t('exam.timerIsPractice')} />
        <Notice icon="info">{`${t('exam.wording')}\n\n${t('exam.scope')}`}</Notice>
      </Scroll>
      <Footer>
        <Button
          testID="start"
          label={t('exam.start')}
          onPress={() => startQuiz({ kind: 'exam' })}
        />
      </Footer>
    </Screen>
  );
}
