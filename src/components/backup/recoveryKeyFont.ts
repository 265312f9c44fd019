import {Platform} from 'react-native';

export const RECOVERY_KEY_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});
