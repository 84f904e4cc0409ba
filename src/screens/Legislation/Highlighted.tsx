import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextStyling } from '../../components/ui/Text';
import { runsOf } from '../../domain/search/highlight';
import type { QueryWord } from '../../domain/search/query';
import { themedStyles } from '../../theme/theme';
import { bindNumbers } from '../../utils/typeset';

interface Props extends Omit<TextStyling, 'children'> {
  words: QueryWord[];
  children: string;
}

/** Text in which the words that a search found stand out. */
export function Highlighted({ words, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Text {...rest}>
      {words.length === 0
        ? children
        : runsOf(bindNumbers(children), words).map(({ text, isMatch }, index) =>
            isMatch ? (
              <NativeText key={index} testID="match" style={styles.match}>
                {text}
              </NativeText>
            ) : (
              text
            ),
          )}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.highlightLine },
}));
