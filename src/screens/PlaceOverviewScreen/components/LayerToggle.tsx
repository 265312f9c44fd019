import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {LAYER_ICONS, type EntranceLayer} from '@/components/EntrancePin';
import {PressableSurface} from '@/components/PressableSurface';
import {MOTION_DURATION_MS} from '@/theme/tokens';

const SEGMENTS = [
  {layer: 'personal', label: 'Mine'},
  {layer: 'community', label: 'Community'},
] as const;

interface LayerToggleProps {
  selectedLayer: EntranceLayer;
  onSelect: (layer: EntranceLayer) => void;
}

export function LayerToggle({
  selectedLayer,
  onSelect,
}: LayerToggleProps): ReactElement {
  const targetLeftPercent = selectedLayer === 'personal' ? 0 : 50;
  const leftPercent = useSharedValue(targetLeftPercent);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: `${leftPercent.get()}%`,
  }));

  useEffect(() => {
    leftPercent.set(
      withTiming(targetLeftPercent, {duration: MOTION_DURATION_MS}),
    );
  }, [leftPercent, targetLeftPercent]);

  return (
    <View
      role="tablist"
      aria-label="Entrance layer"
      className="flex-row rounded-control bg-surfaceMuted">
      <Animated.View style={[styles.indicator, indicatorStyle]}>
        <View
          style={styles.indicatorShadow}
          className="m-1 flex-1 rounded-[11px] bg-surfaceRaised"
        />
      </Animated.View>
      {SEGMENTS.map(({layer, label}) => {
        const isSelected = layer === selectedLayer;
        const color = isSelected ? layer : 'textSecondary';
        return (
          <PressableSurface
            key={layer}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(layer)}
            className="min-h-12 flex-1 flex-row items-center justify-center gap-1.5 py-2">
            <AppIcon icon={LAYER_ICONS[layer]} color={color} size={18} />
            <AppText
              color={color}
              maxFontSizeMultiplier={1.15}
              className="font-semibold">
              {label}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {position: 'absolute', top: 0, bottom: 0, width: '50%'},
  indicatorShadow: {boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)'},
});
