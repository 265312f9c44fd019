import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type {ServiceContext} from '@/services/serviceContext';

import {useServiceContext} from './useServiceContext';

/** Runs a service function as a mutation, supplying its `ServiceContext`. */
export function useServiceMutation<Result, Input = void>(
  runService: (context: ServiceContext, input: Input) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>,
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  return useMutation({
    ...options,
    mutationFn: input => runService(context, input),
  });
}
