import type {ReactElement} from 'react';

import {NewerDatabaseError} from '@/database/openDatabase';

import {FatalErrorScreen} from './FatalErrorScreen';

const NEWER_DATABASE_TEXT = {
  title: 'Update Doormark to continue',
  message:
    'Your places were saved by a newer version of Doormark. Nothing was changed or erased.',
};
const OPEN_FAILURE_TEXT = {
  title: 'Could not open your places',
  message:
    'Nothing was erased. Check that the phone has free space, then try again. Don’t uninstall Doormark: that deletes your places.',
};

interface DatabaseErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function DatabaseErrorScreen({
  error,
  onRetry,
}: DatabaseErrorScreenProps): ReactElement {
  const text =
    error instanceof NewerDatabaseError
      ? NEWER_DATABASE_TEXT
      : OPEN_FAILURE_TEXT;
  return <FatalErrorScreen {...text} actionLabel="Retry" onAction={onRetry} />;
}
