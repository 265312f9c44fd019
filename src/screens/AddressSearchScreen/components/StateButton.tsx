import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressableSurface} from '@/components/PressableSurface';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {getStateName, type StateCode} from '@/models/usStates';
import {mergeClassNames} from '@/theme/mergeClassNames';

const MAX_COMPACT_NAME_LENGTH = 14;

interface StateButtonProps {
  stateCode: StateCode | null;
  onPress: () => void;
}

export function StateButton({
  stateCode,
  onPress,
}: StateButtonProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const stateName = stateCode && getStateName(stateCode);
  const isNameTooLong =
    isCompact && (stateName ?? '').length > MAX_COMPACT_NAME_LENGTH;
  const color = stateName ? 'onFill' : 'primary';
  return (
    <PressableSurface
      aria-label={stateName ? `State: ${stateName}` : 'Choose state'}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-12 shrink flex-row items-center gap-1.5 rounded-panel pl-4 pr-3',
        stateName ? 'bg-onFill/15' : 'bg-onFill',
      )}>
      {!isCompact && <AppIcon icon={MapIcon} color={color} size={18} />}
      <AppText
        color={color}
        maxFontSizeMultiplier={1.3}
        className="shrink font-semibold">
        {isNameTooLong ? stateCode : (stateName ?? 'Choose state')}
      </AppText>
      <AppIcon icon={ChevronDown} color={color} size={18} />
    </PressableSurface>
  );
}
