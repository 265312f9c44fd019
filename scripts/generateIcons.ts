import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {THEME_COLORS} from '../src/theme/tokens';

interface IconSpecification {
  outputPath: string;
  sizePixels: number;
  /** The logo's height as a fraction of `sizePixels`. */
  logoScale: number;
  /** Transparent when omitted. */
  backgroundColor?: string;
  isMonochrome?: boolean;
}

const LOGO_PATH = 'src/assets/logo.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Doormark/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const APP_ICON_LOGO_SCALE = 0.72;
const SPLASH_LOGO_SIZE = 144;

function listAndroidIcons(): IconSpecification[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    // A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
    const adaptiveLayer = {
      sizePixels: 108 * scale,
      logoScale: (APP_ICON_LOGO_SCALE * 72) / 108,
    };
    return [
      {
        outputPath: `${mipmapDirectory}/ic_launcher.png`,
        sizePixels: 48 * scale,
        logoScale: APP_ICON_LOGO_SCALE,
        backgroundColor: THEME_COLORS.light.header,
      },
      {
        ...adaptiveLayer,
        outputPath: `${mipmapDirectory}/ic_launcher_foreground.png`,
      },
      {
        ...adaptiveLayer,
        outputPath: `${mipmapDirectory}/ic_launcher_monochrome.png`,
        isMonochrome: true,
      },
      {
        outputPath: `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/bootsplash_logo.png`,
        sizePixels: 288 * scale,
        logoScale: SPLASH_LOGO_SIZE / 288,
      },
    ];
  });
}

function listIosIcons(): IconSpecification[] {
  const backgroundColors = {
    light: THEME_COLORS.light.header,
    dark: THEME_COLORS.dark.header,
    tinted: 'black',
  };
  const appIcons = Object.entries(backgroundColors).map(
    ([appearance, backgroundColor]) => ({
      outputPath: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon-${appearance}.png`,
      sizePixels: 1024,
      logoScale: APP_ICON_LOGO_SCALE,
      backgroundColor,
      isMonochrome: appearance === 'tinted',
    }),
  );
  const splashLogos = [2, 3].map(scale => ({
    outputPath: `${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`,
    sizePixels: SPLASH_LOGO_SIZE * scale,
    logoScale: 1,
  }));
  return [...appIcons, ...splashLogos];
}

async function renderIcon(
  logoSvg: string,
  {
    outputPath,
    sizePixels,
    logoScale,
    backgroundColor,
    isMonochrome,
  }: IconSpecification,
): Promise<void> {
  const svg = isMonochrome
    ? logoSvg.replace(THEME_COLORS.light.personalMarker, 'none')
    : logoSvg;
  const marginPixels = Math.round((sizePixels * (1 - logoScale)) / 2);
  const logo = await sharp(Buffer.from(svg))
    .resize(sizePixels - 2 * marginPixels)
    .extend({
      top: marginPixels,
      bottom: marginPixels,
      left: marginPixels,
      right: marginPixels,
      background: 'transparent',
    })
    .toBuffer();

  await mkdir(path.dirname(outputPath), {recursive: true});
  // Flattening also removes the alpha channel, which the App Store rejects.
  await sharp(logo)
    .flatten(backgroundColor ? {background: backgroundColor} : false)
    .png({compressionLevel: 9})
    .toFile(outputPath);
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile(LOGO_PATH, 'utf8');
  for (const icon of [...listAndroidIcons(), ...listIosIcons()]) {
    await renderIcon(logoSvg, icon);
  }
}

generateIcons();
