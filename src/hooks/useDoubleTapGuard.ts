import {useDebounce} from 'use-debounce';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** True just after a sheet opens, while the second tap of a double tap could hit its button. */
export function useDoubleTapGuard(isOpen: boolean): boolean {
  const [hasSettled] = useDebounce(isOpen, DOUBLE_TAP_INTERVAL_MS);
  return !hasSettled;
}
