import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {LabeledButton} from '@/components/LabeledButton';
import {PlaceSummaryContent} from '@/components/PlaceSummaryContent';
import {countRemainingDays} from '@/models/placeRetention';
import type {PlaceSummary} from '@/models/placeViews';
import {formatCount} from '@/models/text';

const EXPIRY_WARNING_DAYS = 3;

interface DeletedPlaceCardProps {
  place: PlaceSummary;
  onRestore: () => void;
  onErase: () => void;
}

export function DeletedPlaceCard({
  place,
  onRestore,
  onErase,
}: DeletedPlaceCardProps): ReactElement {
  const remainingDayCount = countRemainingDays(place.deletedAt!);
  return (
    <View className="px-gutter pb-3">
      <View className="rounded-card border border-border px-4">
        <PlaceSummaryContent place={place} />
        <View className="-mr-3 flex-row flex-wrap items-center justify-end">
          <AppText
            variant="caption"
            color={
              remainingDayCount <= EXPIRY_WARNING_DAYS
                ? 'danger'
                : 'textSecondary'
            }
            className="grow">
            {`${formatCount(remainingDayCount, 'day')} left`}
          </AppText>
          <IconButton
            icon={Trash2}
            label={`Erase ${place.customName}`}
            color="textSecondary"
            onPress={onErase}
          />
          <LabeledButton
            label="Restore"
            accessibilityLabel={`Restore ${place.customName}`}
            icon={Undo2}
            variant="link"
            isCompact
            onPress={onRestore}
            className="px-3"
          />
        </View>
      </View>
    </View>
  );
}
