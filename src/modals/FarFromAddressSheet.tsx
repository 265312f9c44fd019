import type {ReactElement} from 'react';

import type {Coordinates} from '@/models/coordinates';
import {formatOffsetFromAddress} from '@/models/geometry';

import {ConfirmationSheet} from './ConfirmationSheet';

interface FarFromAddressSheetProps {
  isOpen: boolean;
  pin: Coordinates;
  address: Coordinates;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function FarFromAddressSheet({
  pin,
  address,
  ...sheetProps
}: FarFromAddressSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      title="Far from address"
      message={`This pin is ${formatOffsetFromAddress(pin, address)}. Is the door really there?`}
      cancelLabel="Move pin"
      {...sheetProps}
    />
  );
}
