import {AccessibilityInfo, Keyboard} from 'react-native';
import Toast from 'react-native-root-toast';

import {FONT_FAMILIES, RADII, THEME_COLORS, TYPE_SCALE} from '@/theme/tokens';
import {getThemeName} from '@/theme/useTheme';

// Negative positions are measured from the bottom. This one clears the tab bar
// and the tallest footer, which is Place Detail's.
const TOAST_POSITION = -106;
const TOAST_DURATION_MS = 3000;

let visibleToast: unknown = null;

/** Shows and announces a short confirmation, replacing the previous one. */
export function showToast(message: string): void {
  const colors = THEME_COLORS[getThemeName()];
  // On Android, the toast would appear behind the keyboard.
  Keyboard.dismiss();
  if (visibleToast) {
    Toast.hide(visibleToast);
  }
  visibleToast = Toast.show(message, {
    position: TOAST_POSITION,
    duration: TOAST_DURATION_MS,
    backgroundColor: colors.text,
    textColor: colors.surface,
    opacity: 1,
    shadow: false,
    containerStyle: {
      borderRadius: RADII.panel,
      paddingHorizontal: 18,
      paddingVertical: 12,
    },
    textStyle: {...TYPE_SCALE.caption, fontFamily: FONT_FAMILIES.semibold},
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a failed one-tap write, which has no form to show an error in. */
export function showSaveErrorToast(): void {
  showToast('Could not save that change. Try again.');
}
