import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressableSurface} from '@/components/PressableSurface';
import {useSettings} from '@/hooks/useSettings';
import {isBackupInterrupted} from '@/models/protectionStatus';

import type {TabRoutes} from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Search,
  Saved: Bookmark,
  Settings,
};

export function AppTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const settings = useSettings();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'personal' : 'textSecondary';
        const hasBadge =
          route.name === 'Settings' && isBackupInterrupted(settings);
        return (
          <PressableSurface
            key={route.key}
            role="tab"
            aria-label={
              hasBadge ? 'Settings, backup needs attention' : route.name
            }
            aria-selected={isSelected}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 pt-1">
            <View>
              <AppIcon
                icon={TAB_ICONS[route.name as keyof TabRoutes]}
                color={color}
                size={24}
              />
              {hasBadge && (
                <View className="absolute -right-1 -top-0.5 h-3 w-3 rounded-full border-2 border-surface bg-danger" />
              )}
            </View>
            <AppText
              variant="footnote"
              color={color}
              maxFontSizeMultiplier={1.4}
              className={isSelected ? 'font-bold' : undefined}>
              {route.name}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}
