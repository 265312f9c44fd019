import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactElement} from 'react';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressableSurface} from '@/components/PressableSurface';
import type {RestoreCounts, RestoreMode} from '@/models/restorePlan';
import {formatCount} from '@/models/text';

import {describeChanges, describeLosses} from './restoreMessages';
import {RestoreModeCard} from './RestoreModeCard';

interface RestoreModeOptionsProps {
  countsByMode: Record<RestoreMode, RestoreCounts>;
  sourceNoun: string;
  mode: RestoreMode;
  onChange: (mode: RestoreMode) => void;
}

export function RestoreModeOptions({
  countsByMode,
  sourceNoun,
  mode,
  onChange,
}: RestoreModeOptionsProps): ReactElement {
  const shouldUndelete = mode === 'mergeAndUndelete';
  const mergeMode = shouldUndelete ? mode : 'merge';
  const deletedCount =
    countsByMode.mergeAndUndelete.addedCount - countsByMode.merge.addedCount;
  return (
    <>
      <RestoreModeCard
        title="Merge"
        description={`${describeChanges(countsByMode[mergeMode])} The newest edit wins. No place is removed.`}
        isSelected={mode !== 'replace'}
        onSelect={() => onChange(mergeMode)}
      />
      {deletedCount > 0 && (
        <PressableSurface
          role="checkbox"
          aria-checked={shouldUndelete}
          onPress={() =>
            onChange(shouldUndelete ? 'merge' : 'mergeAndUndelete')
          }
          className="-my-2 min-h-12 flex-row items-center gap-3 px-[17px]">
          <AppIcon
            icon={shouldUndelete ? SquareCheck : Square}
            color={shouldUndelete ? 'personal' : 'textSecondary'}
          />
          <AppText variant="label" className="flex-1">
            Also bring back {formatCount(deletedCount, 'deleted place')}
          </AppText>
        </PressableSurface>
      )}
      <RestoreModeCard
        title="Replace"
        description={`Makes this phone match the ${sourceNoun}.`}
        warning={describeLosses(countsByMode.replace)}
        isSelected={mode === 'replace'}
        onSelect={() => onChange('replace')}
      />
    </>
  );
}
