import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useThrottledCallback} from 'use-debounce';

import {showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import type {PlaceAddress} from '@/models/savedPlace';
import {discardNoteDraft, saveNoteDraft} from '@/services/noteService';

const DRAFT_WRITE_INTERVAL_MS = 400;

/** Mutations in one scope run in order, so a draft write cannot follow the save that deletes it. */
export const NOTE_MUTATION_SCOPE = {id: 'note'};

interface DraftAutosave {
  hasWriteFailed: boolean;
  scheduleWrite: (text: string) => void;
  flushWrite: () => void;
  discardDraft: () => void;
}

export function useDraftAutosave(address: PlaceAddress): DraftAutosave {
  // The mutation's own `isError` is false during each write, so its notice would flicker.
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const writeMutation = useServiceMutation(saveNoteDraft, {
    scope: NOTE_MUTATION_SCOPE,
    onSuccess: () => setHasWriteFailed(false),
    onError: () => setHasWriteFailed(true),
  });
  const discardMutation = useServiceMutation(discardNoteDraft, {
    scope: NOTE_MUTATION_SCOPE,
    onError: () => showToast('Could not discard the draft'),
  });
  const scheduleWrite = useThrottledCallback(
    (text: string) => writeMutation.mutate({address, text}),
    DRAFT_WRITE_INTERVAL_MS,
  );

  // Timers stop in the background, where the system may kill the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      scheduleWrite.flush(),
    );
    return () => subscription.remove();
  }, [scheduleWrite]);

  return {
    hasWriteFailed,
    scheduleWrite,
    flushWrite: scheduleWrite.flush,
    discardDraft: () => {
      scheduleWrite.cancel();
      discardMutation.mutate(address);
    },
  };
}
