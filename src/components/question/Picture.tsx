import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { BankImage, measureImage } from './BankImage';

const USUAL_RATIO = 2;
/** Of the window's height. */
const TALLEST = 0.6;

/** Width over height: a guess until the image has been read, and null if it will not decode. */
function useAspectRatio(dataUrl: string | null): number | null {
  const [measured, setMeasured] = useState<{ dataUrl: string; ratio: number | null }>();
  useEffect(() => {
    if (dataUrl !== null) {
      measureImage(dataUrl).then(
        ({ width, height }) => setMeasured({ dataUrl, ratio: width / height }),
        () => setMeasured({ dataUrl, ratio: null }),
      );
    }
  }, [dataUrl]);
  return measured?.dataUrl === dataUrl ? measured.ratio : USUAL_RATIO;
}

/** A question's image, which a tap enlarges, or a placeholder when it is missing or broken. */
export function Picture({ dataUrl }: { dataUrl: string | null }): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const { height } = useSafeAreaFrame();
  const styles = useStyles();
  const aspectRatio = useAspectRatio(dataUrl);

  if (dataUrl === null || aspectRatio === null) {
    return (
      <View testID="image-placeholder" style={styles.placeholder}>
        <Icon name="noImage" color="muted" size={32} />
        <Text variant="caption" color="muted" style={layout.centredText}>
          {t('question.noPicture')}
        </Text>
      </View>
    );
  }
  return (
    <Tappable
      aria-label={t('question.enlarge')}
      onPress={() => overlay.present({ kind: 'picture', dataUrl, aspectRatio })}
      style={[styles.frame, { maxWidth: height * TALLEST * aspectRatio }]}
    >
      <BankImage testID="image" dataUrl={dataUrl} style={[styles.picture, { aspectRatio }]} />
      <View style={styles.hint}>
        <Icon name="enlarge" color="ink" size={16} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { width: '100%', alignSelf: 'center' },
  picture: { width: '100%', borderRadius: radius.md, backgroundColor: colors.paper },
  hint: { position: 'absolute', right: space.xs, bottom: space.xs },
  placeholder: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.track,
  },
}));
