import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FullQuestion } from '../../domain/bank/question';
import { layout } from '../../theme/layout';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Picture } from './Picture';
import { StreakDots } from './StreakDots';

interface Props {
  question: FullQuestion;
  streak?: number | null;
}

export function QuestionCard({ question, streak = null }: Props): ReactElement {
  return (
    <Card>
      <View style={layout.row}>
        <Text variant="caption" color="muted" style={layout.fill}>
          {question.topicTitle}
        </Text>
        {streak !== null && <StreakDots streak={streak} />}
      </View>
      <Text testID="question-text" variant="question">
        {question.text}
      </Text>
      {question.imageUrl !== null && <Picture dataUrl={question.image} />}
    </Card>
  );
}
