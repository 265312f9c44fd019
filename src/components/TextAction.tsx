import type {ReactElement} from 'react';

import {AppText, type TextColor} from './AppText';
import {PressableSurface} from './PressableSurface';

export interface TextActionProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: TextColor;
  maxFontSizeMultiplier?: number;
}

/** An inline action. Negative margins keep its 48 dp target from enlarging the row. */
export function TextAction({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'personal',
  maxFontSizeMultiplier = 1.3,
}: TextActionProps): ReactElement {
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="-mx-3 -my-3.5 min-w-12 items-center px-3 py-3.5">
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </AppText>
    </PressableSurface>
  );
}
