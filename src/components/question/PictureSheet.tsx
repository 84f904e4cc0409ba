import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Scroll } from '../layout/Scroll';
import { Sheet } from '../overlay/Sheet';
import { BankImage } from './BankImage';

/** Of the sheet's width, at most. */
const ZOOM = 1.8;

interface Props {
  dataUrl: string;
  aspectRatio: number;
}

/** A tall picture fills the width and scrolls down. A wide one scrolls sideways. */
export function PictureSheet({ dataUrl, aspectRatio }: Props): ReactElement {
  const { t } = useTexts();
  const { colors, columnWidth } = useTheme();
  const width = (columnWidth - 2 * space.md) * Math.min(ZOOM, Math.max(1, aspectRatio * 1.5));
  return (
    <Sheet title={t('question.picture')}>
      <Scroll>
        <ScrollView horizontal persistentScrollbar tabIndex={0}>
          <BankImage
            testID="enlarged-image"
            label={t('question.picture')}
            dataUrl={dataUrl}
            style={{ width, height: width / aspectRatio, backgroundColor: colors.paper }}
          />
        </ScrollView>
      </Scroll>
    </Sheet>
  );
}
