import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DOUBLE_TAP_MS } from '../../domain/tapGate';

/** For controls that appear under the finger: the second half of a double tap misses them. */
export function TapShield({ style, children }: ViewProps): ReactElement {
  const [isShielded, setShielded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setShielded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[style, isShielded && styles.shielded]}>{children}</View>;
}

const styles = StyleSheet.create({
  shielded: { pointerEvents: 'none' },
});
