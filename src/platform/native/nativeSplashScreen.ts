import BootSplash from 'react-native-bootsplash';

import type {SplashScreenAdapter} from '@/platform/splashScreen';

export const nativeSplashScreen: SplashScreenAdapter = {
  hide: () => BootSplash.hide({fade: true}),
};
