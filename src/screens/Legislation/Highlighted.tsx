import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, useTypesetter, type TextStyling } from '../../components/ui/Text';
import { runsOf } from '../../domain/search/highlight';
import type { QueryWord } from '../../domain/search/query';
import { themedStyles } from '../../theme/theme';
import type { TextVariant } from '../../theme/tokens';

interface Props extends Omit<TextStyling, 'children'> {
  variant: TextVariant;
  words: QueryWord[];
  children: string;
}

/** Text in which the words that a search found stand out. */
export function Highlighted({ words, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const typeset = useTypesetter(rest.variant);
  return (
    <Text {...rest}>
      {words.length === 0
        ? children
        : runsOf(typeset(children), words).map(({ text, isMatch }, index) =>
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
