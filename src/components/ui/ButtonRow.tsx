import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Buttons side by side while their labels fit, and one under another when they do not. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.slot}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  slot: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', justifyContent: 'center' },
});
