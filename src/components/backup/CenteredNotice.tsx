import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';

import {EmptyState} from '../EmptyState';
import {IconTile} from '../IconTile';
import {ScreenScrollView} from '../ScreenScrollView';
import type {Tone} from '../tones';

export interface CenteredNoticeProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An `EmptyState` that fills the screen below its header. */
export function CenteredNotice({
  icon,
  tone,
  ...emptyStateProps
}: CenteredNoticeProps): ReactElement {
  return (
    <ScreenScrollView contentContainerClassName="grow justify-center pb-14">
      <EmptyState
        illustration={<IconTile icon={icon} tone={tone} isLarge />}
        {...emptyStateProps}
      />
    </ScreenScrollView>
  );
}
