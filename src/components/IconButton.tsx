import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {FLOATING_SHADOW, type ColorToken} from '@/theme/tokens';

import {AppIcon} from './AppIcon';
import {PressableSurface} from './PressableSurface';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isFilled?: boolean;
  /** A raised circle, for use over a map. */
  isFloating?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isFloating = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      onPress={() => onPress()}
      style={isFloating ? FLOATING_SHADOW : undefined}
      className={mergeClassNames(
        'h-12 w-12 items-center justify-center rounded-full',
        isFloating && 'bg-surfaceRaised',
        className,
      )}>
      <AppIcon icon={icon} color={color} isFilled={isFilled} />
    </PressableSurface>
  );
}
