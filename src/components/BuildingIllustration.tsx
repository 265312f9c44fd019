import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, Rect} from 'react-native-svg';

import {THEME_COLORS} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

import {EntrancePin} from './EntrancePin';

const VIEW_BOX = {width: 240, height: 150};
const WINDOW_ORIGINS = [
  ...[86, 112, 138].flatMap(x => [22, 50, 78].map(y => ({x, y}))),
  {x: 39, y: 54},
  {x: 39, y: 82},
];

interface BuildingIllustrationProps {
  width?: number;
  /** Uses the light colors in both themes, for contrast with the blue header. */
  isOnHeader?: boolean;
}

export function BuildingIllustration({
  width = 180,
  isOnHeader = false,
}: BuildingIllustrationProps): ReactElement {
  const themeColors = useThemeColors();
  const colors = isOnHeader ? THEME_COLORS.light : themeColors;
  const scale = width / VIEW_BOX.width;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Ellipse
          cx={120}
          cy={134}
          rx={118}
          ry={13}
          fill={colors.primary}
          opacity={0.16}
        />
        <Rect
          x={26}
          y={37}
          width={60}
          height={95}
          rx={8}
          fill={colors.illustrationBack}
        />
        <Rect
          x={70}
          y={2}
          width={100}
          height={130}
          rx={10}
          fill={colors.illustrationFront}
        />
        <Rect
          x={152}
          y={65}
          width={64}
          height={67}
          rx={8}
          fill={colors.illustrationMiddle}
        />
        {WINDOW_ORIGINS.map(({x, y}) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={15}
            height={16}
            rx={3.5}
            fill={colors.illustrationWindow}
          />
        ))}
        <Rect
          x={173}
          y={96}
          width={26}
          height={36}
          rx={4}
          fill={colors.personal}
        />
        <Circle cx={193} cy={116} r={2} fill={colors.surface} />
      </Svg>
      <View className="absolute" style={{left: 159 * scale, top: 20 * scale}}>
        <EntrancePin layer="personal" width={54 * scale} />
      </View>
    </View>
  );
}
