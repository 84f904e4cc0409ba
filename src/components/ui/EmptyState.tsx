import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Disc } from './Disc';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; testID?: string };
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Disc icon={icon} />
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingVertical: space.md,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { marginTop: space.xs, paddingHorizontal: space.lg },
});
