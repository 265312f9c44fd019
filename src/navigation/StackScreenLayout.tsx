import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';

import {DoubleTapBlocker} from '@/components/DoubleTapBlocker';

export function StackScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoubleTapBlocker />}
    </>
  );
}
