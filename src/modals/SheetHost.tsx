import {PortalProvider} from '@gorhom/portal';
import {atom, useAtomValue} from 'jotai';
import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {DoubleTapBlocker} from '@/components/DoubleTapBlocker';

/** Holds the atom that lists the open sheets of the nearest `SheetHost`, the topmost last. */
export const OpenSheetIdsContext = createContext(atom<string[]>([]));

/**
 * Renders each descendant `ModalSheet` above `children`, and hides `children`
 * from screen readers meanwhile. Sheets are ordinary views because iOS cannot
 * present one native modal while another is closing, and it would cover toasts.
 */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [openSheetIdsAtom] = useState(() => atom<string[]>([]));
  const topSheetId = useAtomValue(openSheetIdsAtom).at(-1);
  return (
    <OpenSheetIdsContext value={openSheetIdsAtom}>
      <PortalProvider>
        <View
          aria-hidden={topSheetId !== undefined}
          collapsable={false}
          className="flex-1">
          {children}
        </View>
      </PortalProvider>
      <DoubleTapBlocker key={topSheetId} />
    </OpenSheetIdsContext>
  );
}
