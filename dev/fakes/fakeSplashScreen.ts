import type {SplashScreenAdapter} from '@/platform/splashScreen';

export class FakeSplashScreen implements SplashScreenAdapter {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}
