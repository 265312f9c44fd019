import type {LucideIcon} from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {TONE_STYLES, type Tone} from './tones';

interface InlineTagProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function InlineTag({
  icon,
  label,
  tone = 'neutral',
}: InlineTagProps): ReactElement {
  const {color, className} = TONE_STYLES[tone];
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-[3px]',
        className,
      )}>
      <AppIcon icon={icon} color={color} size={13} />
      <AppText
        variant="footnote"
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function ApproximateLocationTag(): ReactElement {
  return (
    <InlineTag icon={CircleDashed} label="approximate building location" />
  );
}
