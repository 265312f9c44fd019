import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Point} from '@/models/mapProjection';

import {AppText, type TextColor} from '../AppText';

const LABEL_BOX = {width: 120, height: 40};

interface DiagramLabelProps {
  text: string;
  center: Point;
  color: TextColor;
}

export function DiagramLabel({
  text,
  center,
  color,
}: DiagramLabelProps): ReactElement {
  const position = {
    left: center.x - LABEL_BOX.width / 2,
    top: center.y - LABEL_BOX.height / 2,
  };
  return (
    <View
      className="absolute items-center justify-center"
      style={[LABEL_BOX, position]}>
      {/* The panel repeats this text at the full font scale. */}
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}
