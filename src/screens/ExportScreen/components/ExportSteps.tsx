import {useState, type ReactElement} from 'react';

import {DoubleTapBlocker} from '@/components/DoubleTapBlocker';
import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import type {PreparedExport} from '@/services/backup/exportService';

import {FileDeliveryStep, type DeliveryStatus} from './FileDeliveryStep';
import {RecoveryKeyStep} from './RecoveryKeyStep';

export function ExportSteps({
  preparedExport,
}: {
  preparedExport: PreparedExport;
}): ReactElement {
  const [isKeySaved, setIsKeySaved] = useState(false);
  const [deliveryStatus, setDeliveryStatus] =
    useState<DeliveryStatus>('unsaved');
  return (
    <>
      {isKeySaved ? (
        <>
          <FileDeliveryStep
            preparedExport={preparedExport}
            status={deliveryStatus}
            onStatusChange={setDeliveryStatus}
          />
          <DoubleTapBlocker key={deliveryStatus} />
        </>
      ) : (
        <RecoveryKeyStep
          recoveryKey={preparedExport.recoveryKey}
          onConfirm={() => setIsKeySaved(true)}
        />
      )}
      <DiscardChangesGuard
        hasChanges={deliveryStatus === 'unsaved'}
        title="Discard this export?"
        cancelLabel="Keep it"
        message="The file is not saved yet. Your places stay on this phone, and a new export gets a new key."
      />
    </>
  );
}
