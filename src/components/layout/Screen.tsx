import type { ReactElement, ReactNode } from 'react';
import { Frame } from './Frame';
import { Header, type HeaderProps } from './Header';

export function Screen({
  children,
  ...header
}: HeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Frame>
      <Header {...header} />
      {children}
    </Frame>
  );
}
