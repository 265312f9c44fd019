import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when text needs the whole width of a row, without an icon or an action beside it. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
