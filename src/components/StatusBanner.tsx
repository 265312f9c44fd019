import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsTextLarge} from '@/hooks/useIsTextLarge';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppIcon} from './AppIcon';
import {AppText, MAX_FONT_SCALE} from './AppText';
import {TextAction, type TextActionProps} from './TextAction';
import {TONE_STYLES, type Tone} from './tones';

interface StatusBannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: Pick<TextActionProps, 'label' | 'onPress'>;
  /** Omits the icon and limits the text size, to leave room for a map or a keyboard. */
  isCompact?: boolean;
  className?: string;
}

export function StatusBanner({
  tone,
  title,
  message,
  icon = CircleAlert,
  action,
  isCompact = false,
  className,
}: StatusBannerProps): ReactElement {
  useAnnouncement(title ? `${title}. ${message}` : message);
  const isStacked = useIsTextLarge() && !isCompact;
  const {color, className: toneClassName} = TONE_STYLES[tone];
  const textProps = {
    color,
    maxFontSizeMultiplier: isCompact ? 1.15 : MAX_FONT_SCALE,
  };
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={mergeClassNames(
        'min-h-12 flex-row items-center gap-3 rounded-control px-3.5 py-3',
        isStacked && 'flex-wrap',
        toneClassName,
        className,
      )}>
      <View
        className={mergeClassNames(
          'flex-row gap-2.5',
          isStacked ? 'w-full' : 'flex-1',
        )}>
        {!isCompact && !isStacked && (
          <AppIcon icon={icon} color={color} size={20} />
        )}
        <View className="flex-1">
          {title ? (
            <AppText variant="label" {...textProps}>
              {title}
            </AppText>
          ) : null}
          <AppText
            variant="caption"
            className={title ? undefined : 'font-medium'}
            {...textProps}>
            {message}
          </AppText>
        </View>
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
