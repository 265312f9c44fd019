import {useWindowDimensions} from 'react-native';

// At the default font scale.
const MIN_REGULAR_WINDOW_HEIGHT_DP = 740;

/** True when a short window or large text leaves room only for a screen's essential content. */
export function useIsCompactWindow(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT_DP;
}
