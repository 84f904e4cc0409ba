import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from './Text';

/** The title of a section within a screen. */
export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="strong" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
});
