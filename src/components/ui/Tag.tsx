import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  kind: 'highlight' | 'danger';
  children: string;
}

export function Tag({ kind, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[kind]]}>
      <Text variant="tag" color={kind === 'danger' ? 'danger' : 'text'}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.lg,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  highlight: { backgroundColor: colors.highlight },
  danger: { backgroundColor: colors.dangerSoft },
}));
