import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Stays put above what scrolls. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

/** Stays put below what scrolls, within the thumb's reach. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.bar, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingBottom: space.gap, gap: space.sm },
  footer: { paddingTop: space.sm },
});
