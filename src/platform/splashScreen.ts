export interface SplashScreenAdapter {
  hide(): Promise<void>;
}
