import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A question's image, or a placeholder when it is missing or will not decode. */
export function Picture({ dataUrl }: { dataUrl: string | null }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);

  if (dataUrl === null || dataUrl === brokenUrl) {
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
    <Image
      testID="image"
      accessible
      aria-label={t('question.picture')}
      source={{ uri: dataUrl }}
      resizeMode="contain"
      onError={() => setBrokenUrl(dataUrl)}
      style={styles.picture}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  picture: {
    width: '100%',
    aspectRatio: 2,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
  },
  placeholder: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.track,
  },
}));
