import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { Backdrop } from './Backdrop';
import { useFramePadding } from './insets';

/** The backdrop, and a column that keeps clear of the system's bars and the keyboard. */
export function Frame({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={useStyles().frame}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[layout.fill, layout.column, useFramePadding()]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
