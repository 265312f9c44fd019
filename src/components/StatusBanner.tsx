import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppIcon} from './AppIcon';
import {AppText, MAX_FONT_SCALE} from './AppText';
import {TextAction, type TextActionProps} from './TextAction';
import {TONE_STYLES, type Tone} from './tones';

interface StatusBannerProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: Pick<TextActionProps, 'label' | 'onPress'>;
  /** Omits the icon and limits the text size, so that it covers little of a map. */
  isCompact?: boolean;
  className?: string;
}

export function StatusBanner({
  tone,
  message,
  icon = CircleAlert,
  action,
  isCompact = false,
  className,
}: StatusBannerProps): ReactElement {
  useAnnouncement(message);
  const {color, className: toneClassName} = TONE_STYLES[tone];
  const maxFontSizeMultiplier = isCompact ? 1.15 : MAX_FONT_SCALE;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={mergeClassNames(
        'min-h-12 flex-row items-center gap-3 rounded-control px-3.5 py-3',
        toneClassName,
        className,
      )}>
      <View className="flex-1 flex-row gap-2.5">
        {!isCompact && <AppIcon icon={icon} color={color} size={20} />}
        <AppText
          variant="caption"
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="flex-1 font-medium">
          {message}
        </AppText>
      </View>
      {action && (
        <TextAction
          color={color}
          maxFontSizeMultiplier={isCompact ? 1 : undefined}
          {...action}
        />
      )}
    </View>
  );
}
