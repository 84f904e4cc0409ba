import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { layout } from '../../theme/layout';
import { useContentStyle } from './insets';

interface Props extends Pick<ScrollViewProps, 'children' | 'onScroll' | 'scrollEventThrottle'> {
  ref?: Ref<ScrollView>;
}

export function Scroll(props: Props): ReactElement {
  return (
    <ScrollView
      {...props}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), layout.stack]}
    />
  );
}
