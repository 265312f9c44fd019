import type {UseMutationResult} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';

import type {BackupProgress, ProgressListener} from '@/models/backupProgress';
import type {ServiceContext} from '@/services/serviceContext';

import {useServiceMutation} from './useServiceMutation';

interface TaskControls {
  onProgress: ProgressListener;
  /** Aborted by `cancel`, by the next run, and on unmount. */
  signal: AbortSignal;
}

type ProgressMutation<Result, Input> = UseMutationResult<
  Result,
  Error,
  Input
> & {
  /** Null unless the mutation is pending. */
  progress: BackupProgress | null;
  cancel: () => void;
};

/** A service mutation that reports progress. */
export function useProgressMutation<Result, Input = void>(
  runService: (
    context: ServiceContext,
    input: Input,
    controls: TaskControls,
  ) => Promise<Result>,
): ProgressMutation<Result, Input> {
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);
  const abortTask = useCallback(() => abortControllerRef.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);

  const mutation = useServiceMutation((context, input: Input) => {
    abortTask();
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setProgress(null);
    return runService(context, input, {
      signal,
      onProgress: update => !signal.aborted && setProgress(update),
    });
  });
  return {
    ...mutation,
    progress: mutation.isPending ? progress : null,
    cancel: () => {
      abortTask();
      mutation.reset();
    },
  };
}
