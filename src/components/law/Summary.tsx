import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

const BULLET = '•';

/** A summary's paragraphs, with its list items hung from their bullets. */
export function Summary({ text }: { text: string }): ReactElement[] {
  return text.split(/\n+/).map((line, index) => {
    const isListItem = line.startsWith(BULLET);
    return (
      <View key={index} style={styles.paragraph}>
        {isListItem && (
          <Text aria-hidden variant="body">
            {BULLET}
          </Text>
        )}
        <Text selectable variant="body" style={layout.fill}>
          {isListItem ? line.slice(1).trim() : line}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: space.sm },
});
