import { StyleSheet } from 'react-native';
import { size, space } from './tokens';

/** The few arrangements that nearly every part needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexShrink: 1 },
  /** Ends apart while they fit on one line. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
    rowGap: space.xs,
  },
  stack: { gap: space.gap },
  lines: { gap: space.xs },
  /** The lines of text that fill the middle of a row. */
  rowText: { flex: 1, gap: space.xs },
  /** Keeps lines readable on a tablet. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  centredText: { textAlign: 'center' },
});
