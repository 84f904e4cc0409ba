import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { useTexts } from '../../i18n/texts';
import { useTheme } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { afterFrame } from '../../utils/afterFrame';
import { CELL_GAP, MapCell } from './MapCell';
import { useAttempt } from './useAttempt';

const DIGIT_WIDTH = 10;

/** The strip of question numbers. It follows the current question. */
export function QuestionMap(): ReactElement {
  const { t } = useTexts();
  const { quiz } = useRuntime();
  const { fontScale, columnWidth } = useTheme();
  const total = useAttempt(attempt => attempt.total);
  const safely = useSafely();
  const list = useRef<FlatList<number>>(null);
  const positions = Array.from({ length: total }, (_, index) => index);

  const digitsWidth = String(total).length * DIGIT_WIDTH * fontScale;
  const width = Math.max(size.touch, digitsWidth + space.sm);
  const step = width + CELL_GAP;
  const visible = Math.floor((columnWidth - space.md) / step);
  function follow(): void {
    const position = quiz.getState().attempt?.position ?? 0;
    const firstCell = Math.max(0, position - Math.floor(visible / 2));
    list.current?.scrollToOffset({ offset: firstCell * step, animated: false });
  }

  const followLater = useEffectEvent(() => afterFrame(follow));
  useEffect(
    () =>
      quiz.subscribe(({ attempt }, previous) => {
        if (attempt?.position !== previous.attempt?.position) {
          followLater();
        }
      }),
    [quiz],
  );

  const goTo = (position: number): Promise<boolean> => safely(() => quiz.goTo(position));

  return (
    <View role="navigation" aria-label={t('quiz.map')}>
      <FlatList
        ref={list}
        horizontal
        data={positions}
        keyExtractor={String}
        renderItem={({ item }) => <MapCell position={item} width={width} onPress={goTo} />}
        getItemLayout={(_, index) => ({ index, length: step, offset: step * index })}
        onContentSizeChange={follow}
        initialNumToRender={visible + 1}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cells}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: space.gap },
  cells: { paddingLeft: space.md, paddingRight: space.md - CELL_GAP },
});
