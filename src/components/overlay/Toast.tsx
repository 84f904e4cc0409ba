import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';
import { Text } from '../ui/Text';

export function Toast({ message }: { message: string }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View testID="toast" role="status" style={[useStyles().toast, { marginBottom: bottom }]}>
      <Text variant="label" color="onSelected">
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    bottom: size.tabBar + space.xl,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderRadius: radius.lg,
    backgroundColor: colors.selected,
    pointerEvents: 'none',
  },
}));
