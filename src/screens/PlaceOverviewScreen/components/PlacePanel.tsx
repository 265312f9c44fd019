import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {useLayoutSize} from '@/components/map/useLayoutSize';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {mergeClassNames} from '@/theme/mergeClassNames';

interface PlacePanelProps {
  footer: ReactNode;
  children: ReactNode;
}

/** The rounded panel over the map. A divider above the footer shows that the content scrolls. */
export function PlacePanel({footer, children}: PlacePanelProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const [visibleSize, onLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable =
    Math.round(contentHeight) > Math.round(visibleSize.height);
  return (
    <View className="flex-1 overflow-hidden rounded-t-panel bg-surface pt-2.5">
      <ScreenScrollView
        onLayout={onLayout}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerClassName={isCompact ? 'gap-2.5 py-2' : 'gap-4 py-2.5'}>
        {children}
      </ScreenScrollView>
      <View
        className={mergeClassNames(
          'h-px bg-border',
          !isScrollable && 'opacity-0',
        )}
      />
      {footer}
    </View>
  );
}
