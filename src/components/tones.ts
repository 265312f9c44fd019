import type {TextColor} from './AppText';

/** The tinted backgrounds of banners, tiles and tags, each with its foreground color. */
export const TONE_STYLES = {
  neutral: {className: 'bg-control', color: 'textSecondary'},
  personal: {className: 'bg-personalTint', color: 'personal'},
  community: {className: 'bg-communityTint', color: 'community'},
  success: {className: 'bg-successTint', color: 'success'},
  warning: {className: 'bg-warningTint', color: 'warning'},
  danger: {className: 'bg-dangerTint', color: 'danger'},
} satisfies Record<string, {className: string; color: TextColor}>;

export type Tone = keyof typeof TONE_STYLES;
