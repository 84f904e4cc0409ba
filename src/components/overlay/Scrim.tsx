import { useContext, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';
import { DismissStack, IsModalShown } from './OverlayModal';

interface Props {
  /** A sheet stands at the bottom, and a tap outside closes it. A dialog waits for its answer. */
  holds: 'sheet' | 'dialog';
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

export function Scrim({ holds, title, onDismiss, children }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dismissals = useContext(DismissStack);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const entry = (): void => dismiss();
    dismissals.push(entry);
    return () => {
      dismissals.splice(dismissals.indexOf(entry), 1);
    };
  }, [dismissals]);

  // A phone's screen reader does not get a Modal's label.
  const isShown = useContext(IsModalShown);
  useEffect(() => {
    if (isShown) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isShown, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        onAccessibilityEscape={onDismiss}
        style={[styles.stage, styles[holds], { paddingTop: top + space.md }]}
      >
        {holds === 'sheet' && (
          <Tappable
            testID="scrim"
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  sheet: { justifyContent: 'flex-end' },
  dialog: { justifyContent: 'center' },
}));
