import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { themedStyles, useTheme, type Theme } from '../../theme/theme';
import { typeScale, type TextVariant } from '../../theme/tokens';
import { mapValues } from '../../utils/mapValues';
import { bindNumbers, hyphenate } from '../../utils/typeset';

/** A line stays at least this many times as wide as its text is tall, for long Russian words. */
const MIN_LINE_EMS = 12.5;

/** Of Montserrat's Cyrillic, in ems. */
const LETTER_WIDTH = 0.66;
/** What margins, padding and an icon or two take from a line. */
const AROUND_TEXT = 124;

export interface TextStyling extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** For the user's own text, which shows exactly as it was typed. */
  isVerbatim?: boolean;
}

export function Text({
  variant = 'reading',
  color = 'text',
  isVerbatim = false,
  style,
  children,
  ...rest
}: TextStyling): ReactElement {
  const typeset = useTypesetter(variant);
  return (
    <NativeText
      {...rest}
      // Android honours a soft hyphen only while it hyphenates.
      android_hyphenationFrequency="normal"
      style={[useVariants()[variant], useInks()[color], style]}
    >
      {typeof children === 'string' && !isVerbatim ? typeset(children) : children}
    </NativeText>
  );
}

/** Binds numbers to their units, and lets a word that no line can hold break with a hyphen. */
export function useTypesetter(variant: TextVariant): (text: string) => string {
  const theme = useTheme();
  const letterWidth =
    fittedSize(typeScale[variant].fontSize, theme) * theme.fontScale * LETTER_WIDTH;
  return text => hyphenate(bindNumbers(text), (theme.columnWidth - AROUND_TEXT) / letterWidth);
}

function fittedSize(fontSize: number, { isCramped, fontScale, columnWidth }: Theme): number {
  const ceiling = Math.max(columnWidth / MIN_LINE_EMS / fontScale, typeScale.caption.fontSize);
  return isCramped ? Math.min(fontSize, ceiling) : fontSize;
}

const useInks = themedStyles(({ colors }) => mapValues(colors, color => ({ color })));

const useVariants = themedStyles(theme =>
  mapValues(typeScale, ({ fontFamily, fontSize, lineHeight }): TextStyle => {
    const ratio = fittedSize(fontSize, theme) / fontSize;
    return { fontFamily, fontSize: fontSize * ratio, lineHeight: lineHeight * ratio };
  }),
);
