import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

// The sheet without its map, at the default font scale.
const FORM_HEIGHT_DP = 320;

/** True when large text or the keyboard leaves too little height for the form below the map. */
export function useIsHeightLimited(minMapHeightDp: number): boolean {
  const {height, fontScale} = useWindowDimensions();
  const keyboardHeightDp = useKeyboardState(state => state.height);
  return (
    height - keyboardHeightDp - minMapHeightDp < FORM_HEIGHT_DP * fontScale
  );
}
