import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';

// Android's double-tap timeout. A screen transition takes about as long.
const BLOCK_DURATION_MS = 300;

/**
 * Intercepts touches on its parent just after it mounts. Mount it when controls
 * change, so that the second tap of a double tap cannot press a new one.
 */
export function DoubleTapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // A view that draws nothing has no native counterpart unless `collapsable` is false.
  return isBlocking ? (
    <View collapsable={false} className="absolute inset-0" />
  ) : null;
}
