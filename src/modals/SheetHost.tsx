import {PortalProvider} from '@gorhom/portal';
import {atom, useAtomValue, type PrimitiveAtom} from 'jotai';
import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

/** Holds the atom that counts the open sheets of the nearest `SheetHost`. */
export const OpenSheetCountContext = createContext<PrimitiveAtom<number>>(
  atom(0),
);

/**
 * Renders each descendant `ModalSheet` above `children`, and hides `children`
 * from screen readers meanwhile. Sheets are ordinary views because iOS cannot
 * present one native modal while another is closing, and it would cover toasts.
 */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [openSheetCountAtom] = useState(() => atom(0));
  const hasOpenSheet = useAtomValue(openSheetCountAtom) > 0;
  return (
    <OpenSheetCountContext value={openSheetCountAtom}>
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}
