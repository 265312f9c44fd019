import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {EmptyState} from '@/components/EmptyState';
import {IconTile} from '@/components/IconTile';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function FatalErrorScreen({
  title,
  message,
  actionLabel,
  onAction,
}: FatalErrorScreenProps): ReactElement {
  return (
    <ScreenContainer>
      <ScreenScrollView contentContainerClassName="grow justify-center">
        <EmptyState
          illustration={
            <IconTile icon={TriangleAlert} tone="warning" isLarge />
          }
          title={title}
          message={message}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton label={actionLabel} onPress={onAction} />
      </ScreenFooter>
    </ScreenContainer>
  );
}
