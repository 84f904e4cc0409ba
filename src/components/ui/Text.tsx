import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { typeScale, type TextVariant } from '../../theme/tokens';
import { mapValues } from '../../utils/mapValues';

/** A line stays at least this many times as wide as its text is tall, for long Russian words. */
const MIN_LINE_EMS = 12.5;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'reading', color = 'text', style, ...rest }: Props): ReactElement {
  return <NativeText {...rest} style={[useVariants()[variant], useInks()[color], style]} />;
}

const useInks = themedStyles(({ colors }) => mapValues(colors, color => ({ color })));

const useVariants = themedStyles(({ isCramped, fontScale, columnWidth }) =>
  mapValues(typeScale, ({ fontFamily, fontSize, lineHeight }): TextStyle => {
    const ceiling = Math.max(columnWidth / MIN_LINE_EMS / fontScale, typeScale.caption.fontSize);
    const ratio = isCramped ? Math.min(1, ceiling / fontSize) : 1;
    return { fontFamily, fontSize: fontSize * ratio, lineHeight: lineHeight * ratio };
  }),
);
