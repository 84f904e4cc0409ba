import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/tokens';

function useIsInTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** A tab's content runs on under the floating bar, so its frame leaves the bottom open. */
export function useFramePadding(): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: useIsInTab() ? 0 : bottom,
  };
}

/** For whatever scrolls: its end can always be brought above the tab bar. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = space.md + (useIsInTab() ? size.tabBar + Math.max(bottom, space.md) : 0);
  return [styles.content, { paddingBottom }];
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md },
});
