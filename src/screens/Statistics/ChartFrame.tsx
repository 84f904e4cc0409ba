import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  testID: string;
  label: string;
  children: ReactNode;
}

/** To a screen reader a chart is one picture, and the label tells what it shows. */
export function ChartFrame({ label, ...rest }: Props): ReactElement {
  return <View {...rest} accessible role="figure" aria-label={label} style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
