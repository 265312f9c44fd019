import Clipboard from '@react-native-clipboard/clipboard';

import type {ClipboardAdapter} from '@/platform/clipboard';

export const nativeClipboard: ClipboardAdapter = {
  copyText: text => Clipboard.setString(text),
};
