import {useState, type ReactElement} from 'react';

import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import type {PreparedExport} from '@/services/backup/exportService';

import {FileDeliveryStep} from './FileDeliveryStep';
import {RecoveryKeyStep} from './RecoveryKeyStep';

export function ExportSteps({
  preparedExport,
}: {
  preparedExport: PreparedExport;
}): ReactElement {
  const [step, setStep] = useState<'key' | 'file' | 'delivered'>('key');
  return (
    <>
      {step === 'key' ? (
        <RecoveryKeyStep
          recoveryKey={preparedExport.recoveryKey}
          onConfirm={() => setStep('file')}
        />
      ) : (
        <FileDeliveryStep
          preparedExport={preparedExport}
          isDelivered={step === 'delivered'}
          onDelivered={() => setStep('delivered')}
        />
      )}
      <DiscardChangesGuard
        hasChanges={step !== 'delivered'}
        title="Discard this export?"
        cancelLabel="Go back"
        message="The file is not saved yet. Your places stay on this phone, and a new export gets a new key."
      />
    </>
  );
}
