import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  /** For what holds today, against what is only told of. */
  isRight?: boolean;
  testID?: string;
  children: string;
}

/** A labelled remark, set off by a line at its side. */
export function Aside({ label, isRight = false, testID, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.aside, isRight && styles.right]}>
      <Text variant="tag" color={isRight ? 'success' : 'muted'}>
        {label}
      </Text>
      <Text variant={isRight ? 'reading' : 'small'}>{children}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  aside: { paddingLeft: space.sm, borderLeftWidth: 3, borderColor: colors.line },
  right: {
    padding: space.sm,
    borderRadius: radius.sm,
    borderColor: colors.success,
    backgroundColor: colors.successSoft,
  },
}));
