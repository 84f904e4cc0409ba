import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../domain/tapGate';

/** Covers the screen for a moment, so that a double tap misses whatever its first half brought. */
export function TapShield(): ReactNode {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
