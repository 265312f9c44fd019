import type {LucideIcon} from 'lucide-react-native';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';

import {AppIcon} from '../AppIcon';
import {PressableSurface} from '../PressableSurface';

const REPEAT_INTERVAL_MS = 120;

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  onStep: () => void;
}

/** Steps once for a press, and repeatedly while it is held. */
export function StepButton({
  icon,
  label,
  onStep,
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (isHeld) {
      const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [isHeld]);

  return (
    <PressableSurface
      aria-label={label}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      className="h-12 w-12 items-center justify-center rounded-full active:bg-control">
      <AppIcon icon={icon} />
    </PressableSurface>
  );
}
