import {
  createContext,
  useContext,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Dimensions, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { darkColors, lightColors, type Colors } from './colors';
import { size } from './tokens';

/** The width, in points of unscaled text, below which rows of words stop fitting. */
const CRAMPED_WIDTH = 290;

export interface Theme {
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

// A change of text size is announced as a change of dimensions.
function watchDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Follows the system's colour scheme and text size. */
export function SystemTheme({ readFontScale, children }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const fontScale = useSyncExternalStore(watchDimensions, readFontScale);
  const columnWidth = Math.min(useSafeAreaFrame().width, size.column);
  const isCramped = columnWidth / fontScale < CRAMPED_WIDTH;
  const colors = isDark ? darkColors : lightColors;
  return (
    <Context value={{ colors, isDark, isCramped, fontScale, columnWidth }}>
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
