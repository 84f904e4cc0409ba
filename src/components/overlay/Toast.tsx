import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWrite } from '../../hooks/queries/cache';
import { useRuntime } from '../../hooks/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../i18n/texts';
import type { ToastMessage } from '../../store/overlay';
import { themedStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const BASE_MS = 1_500;
const MS_PER_LETTER = 60;
const UNDO_MS = 7_000;

export function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const commit = useWrite();
  const { message, undo } = toast;
  useAnnouncement(message);

  useEffect(() => {
    const shownMs = (toast.undo ? UNDO_MS : BASE_MS) + toast.message.length * MS_PER_LETTER;
    const timer = setTimeout(overlay.hideToast, shownMs);
    return () => clearTimeout(timer);
  }, [toast, overlay]);

  return (
    <View
      testID="toast"
      role="status"
      style={[styles.toast, !undo && styles.passive, { marginBottom: bottom }]}
    >
      <Text variant="label" color="onSelected" style={styles.message}>
        {message}
      </Text>
      {undo && (
        <Button
          testID="undo"
          isSmall
          label={t('common.undo')}
          onPress={() => commit(() => undo).then(overlay.hideToast)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    bottom: size.tabBar + space.xl,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '90%',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.selected,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: space.gap, paddingVertical: space.sm },
}));
