import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { darkColors, lightColors, type Colors } from './colors';
import { size } from './tokens';

/** The width, in points of unscaled text, below which rows of words stop fitting. */
const CRAMPED_WIDTH = 290;

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Large text on a narrow screen: rows become columns and headings stop growing. */
  isCramped: boolean;
  fontScale: number;
  columnWidth: number;
}

const Context = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  isCramped: false,
  fontScale: 1,
  columnWidth: size.column,
});

interface Props {
  readFontScale(): number;
  children: ReactNode;
}

/** Follows the system's colour scheme and text size. */
export function SystemTheme({ readFontScale, children }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  // A change of text size is announced as a change of dimensions.
  useWindowDimensions();
  const fontScale = readFontScale();
  const columnWidth = Math.min(useSafeAreaFrame().width, size.column);
  const isCramped = columnWidth / fontScale < CRAMPED_WIDTH;
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      isCramped,
      fontScale,
      columnWidth,
    }),
    [isDark, isCramped, fontScale, columnWidth],
  );
  return (
    <Context value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </Context>
  );
}

export function useTheme(): Theme {
  return useContext(Context);
}

/** Makes a hook for styles that depend on the theme. They are built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
