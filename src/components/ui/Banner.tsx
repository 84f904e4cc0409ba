import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';

export function Banner({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="banner" style={useStyles().banner}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    backgroundColor: colors.banner,
    borderRadius: radius.xl,
    padding: space.md,
    gap: space.sm,
  },
}));
