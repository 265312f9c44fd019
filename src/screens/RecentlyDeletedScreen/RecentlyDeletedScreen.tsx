import {FlashList} from '@shopify/flash-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {DoubleTapBlocker} from '@/components/DoubleTapBlocker';
import {EmptyState} from '@/components/EmptyState';
import {FlashListCell} from '@/components/FlashListCell';
import {IconTile} from '@/components/IconTile';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {showSaveErrorToast, showToast} from '@/components/showToast';
import {ReadErrorBanner} from '@/components/StorageErrorBanner';
import {TextAction} from '@/components/TextAction';
import {useDeletedPlaces} from '@/hooks/usePlaceLists';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {DELETED_PLACE_RETENTION_DAYS} from '@/models/savedPlace';
import {restoreDeletedPlace} from '@/services/deletedPlaceService';

import {DeletedPlaceCard} from './components/DeletedPlaceCard';
import {
  ErasePlacesSheet,
  type EraseTarget,
} from './components/ErasePlacesSheet';

const RETENTION_MESSAGE = `Deleted places stay here for ${DELETED_PLACE_RETENTION_DAYS} days with their pins and notes, then are erased.`;

export function RecentlyDeletedScreen(): ReactElement {
  const {places, hasReadFailed, loadNextPage, retryRead} = useDeletedPlaces();
  const [eraseTarget, setEraseTarget] = useState<EraseTarget>('all');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const restoreMutation = useServiceMutation(restoreDeletedPlace, {
    onError: showSaveErrorToast,
    onSuccess: () => showToast('Restored to Saved'),
  });
  const hasPlaces = Boolean(places?.length);

  function requestErasure(target: EraseTarget): void {
    setEraseTarget(target);
    setIsSheetOpen(true);
  }

  return (
    <ScreenContainer>
      <ScreenHeader
        title="Recently deleted"
        accessory={
          hasPlaces && (
            <TextAction
              label="Erase all"
              color="danger"
              onPress={() => requestErasure('all')}
            />
          )
        }
      />
      {hasReadFailed && (
        <View className="px-gutter pb-3">
          <ReadErrorBanner onRetry={retryRead} />
        </View>
      )}
      {places?.length === 0 && (
        <ScreenScrollView contentContainerClassName="grow justify-center">
          <EmptyState
            illustration={<IconTile icon={Trash2} tone="neutral" isLarge />}
            title="Nothing deleted recently"
            message={RETENTION_MESSAGE}
          />
        </ScreenScrollView>
      )}
      {hasPlaces && (
        <FlashList
          data={places}
          keyExtractor={({id}) => id}
          maintainVisibleContentPosition={{disabled: true}}
          onEndReached={loadNextPage}
          CellRendererComponent={FlashListCell}
          ListHeaderComponent={
            <AppText
              variant="caption"
              color="textSecondary"
              className="px-gutter pb-3">
              {RETENTION_MESSAGE}
            </AppText>
          }
          renderItem={({item: place}) => (
            <DeletedPlaceCard
              place={place}
              onRestore={() => restoreMutation.mutate(place.id)}
              onErase={() => requestErasure(place)}
            />
          )}
        />
      )}
      <ErasePlacesSheet
        isOpen={isSheetOpen}
        target={eraseTarget}
        onClose={() => setIsSheetOpen(false)}
      />
      {/* The next card moves under the finger, so a double tap would restore it too. */}
      <DoubleTapBlocker key={places?.length} />
    </ScreenContainer>
  );
}
