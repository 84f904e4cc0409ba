import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice, Prompt } from '../../store/overlay';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { Dialog } from './Dialog';

interface Props extends Prompt {
  choose(choice: Choice): void;
}

export function PromptDialog({
  icon,
  title,
  message,
  choices,
  advised = 'confirm',
  isDestructive,
  choose,
}: Props): ReactElement {
  const mainKind = isDestructive ? 'destructive' : 'primary';
  const others = (['dismiss', 'alternative', 'confirm'] as const).filter(each => each !== advised);
  const buttons = [...others, advised].flatMap(choice => {
    const label = choices[choice];
    const kind = choice === advised ? mainKind : 'secondary';
    return label === undefined ? (
      []
    ) : (
      <Button
        key={choice}
        testID={choice}
        kind={kind}
        label={label}
        onPress={() => choose(choice)}
      />
    );
  });
  return (
    <Dialog
      icon={icon}
      title={title}
      onDismiss={() => choose('dismiss')}
      buttons={
        buttons.length > 2 ? (
          <View style={styles.column}>{buttons.reverse()}</View>
        ) : (
          <ButtonRow>{buttons}</ButtonRow>
        )
      }
    >
      <Text color="muted" style={layout.centredText}>
        {message}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
});
