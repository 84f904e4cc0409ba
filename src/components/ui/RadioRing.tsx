import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

export function RadioRing({ isChosen }: { isChosen: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isChosen && styles.chosen]}>
      {isChosen && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    width: 20,
    height: 20,
    // As wide as the verdict icon that takes its place, so that the text does not reflow.
    margin: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderColor: colors.selected },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.selected },
}));
