import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../theme/layout';
import { useContentStyle } from './insets';

interface Props {
  children: ReactNode;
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
