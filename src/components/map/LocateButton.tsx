import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {FLOATING_SHADOW} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {PressableSurface} from '../PressableSurface';
import type {CurrentPosition} from './useCurrentPosition';

interface LocateButtonProps {
  label: string;
  isLabelHidden: boolean;
  currentPosition: CurrentPosition;
}

export function LocateButton({
  label,
  isLabelHidden,
  currentPosition: {isLocating, requestPosition},
}: LocateButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={requestPosition}
      style={FLOATING_SHADOW}
      className="min-h-12 shrink flex-row items-center gap-2 rounded-full bg-surfaceRaised px-3.5">
      {isLocating ? (
        <ActivityIndicator aria-hidden color={colors.personal} />
      ) : (
        <AppIcon icon={LocateFixed} color="personal" size={20} />
      )}
      {!isLabelHidden && (
        <AppText
          variant="label"
          color="personal"
          maxFontSizeMultiplier={1.3}
          className="shrink">
          {label}
        </AppText>
      )}
    </PressableSurface>
  );
}
