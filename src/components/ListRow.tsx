import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View, type PressableProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {PressableSurface} from './PressableSurface';

interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the chevron; null removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  accessory = <AppIcon icon={ChevronRight} color="textSecondary" size={20} />,
  isDestructive = false,
  className,
  ...pressableProps
}: ListRowProps): ReactElement {
  return (
    <PressableSurface
      className={mergeClassNames(
        'min-h-14 flex-row items-center gap-3 border-b border-border py-2.5',
        pressableProps.disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}>
      {icon && (
        <AppIcon
          icon={icon}
          color={isDestructive ? 'danger' : 'textSecondary'}
        />
      )}
      <View className="flex-1">
        <AppText
          color={isDestructive ? 'danger' : 'text'}
          className="font-medium">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </PressableSurface>
  );
}
