import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FullQuestion } from '../../domain/bank/question';
import { wordingOf, type WordingKind } from '../../domain/bank/wording';
import { layout } from '../../theme/layout';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Picture } from './Picture';

interface Props {
  question: FullQuestion;
  wording: WordingKind;
  /** What stands opposite the topic's name. */
  corner?: ReactNode;
}

export function QuestionCard({ question, wording, corner }: Props): ReactElement {
  return (
    <Card>
      <View style={layout.row}>
        <Text variant="caption" color="muted" style={layout.fill}>
          {question.topicTitle}
        </Text>
        {corner}
      </View>
      <Text testID="question-text" variant="question">
        {wordingOf(question, wording).text}
      </Text>
      {question.imageUrl !== null && <Picture dataUrl={question.image} />}
    </Card>
  );
}
