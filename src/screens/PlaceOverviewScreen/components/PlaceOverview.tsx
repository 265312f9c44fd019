import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {DoubleTapBlocker} from '@/components/DoubleTapBlocker';
import type {EntranceLayer} from '@/components/EntrancePin';
import {ScreenContainer} from '@/components/ScreenContainer';
import {showSaveErrorToast, showToast} from '@/components/showToast';
import {useCommunityPin} from '@/hooks/useCommunityPin';
import {useNoteDraft} from '@/hooks/useNoteDraft';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {getDefaultPlaceName} from '@/models/addressFormats';
import type {PlaceDetails} from '@/models/placeViews';
import {getAddressCoordinates, type PlaceAddress} from '@/models/savedPlace';
import {savePlace} from '@/services/placeService';

import {CommunityLayerPanel} from '../community/CommunityLayerPanel';
import {useContributeAction} from '../community/useContributeAction';
import {PlaceSheets, type PlaceSheetName} from '../sheets/PlaceSheets';
import {useHandOff} from '../useHandOff';
import {AddressMarkerRow} from './AddressMarkerRow';
import {LayerToggle} from './LayerToggle';
import {NoteCard} from './NoteCard';
import {OtherDoorList} from './OtherDoorList';
import {PersonalEntranceRow} from './PersonalEntranceRow';
import {PlaceFooter} from './PlaceFooter';
import {PlaceHeading} from './PlaceHeading';
import {PlaceMap} from './PlaceMap';
import {PlacePanel} from './PlacePanel';

interface PlaceOverviewProps {
  address: PlaceAddress;
  /** Null while the place is not saved. */
  details: PlaceDetails | null;
  onOpenDoor: (door: PlaceAddress) => void;
  onUnsaved: () => void;
}

export function PlaceOverview({
  address,
  details,
  onOpenDoor,
  onUnsaved,
}: PlaceOverviewProps): ReactElement {
  const navigation = useNavigation();
  const [layer, setLayer] = useState<EntranceLayer>('personal');
  const [openSheetName, setOpenSheetName] = useState<PlaceSheetName | null>(
    null,
  );
  const saveMutation = useServiceMutation(savePlace, {
    onError: showSaveErrorToast,
  });
  const communityPin = useCommunityPin(address.providerRef).pin;
  const noteDraft = useNoteDraft(address).data;
  const {openContribute, requirementSheet} = useContributeAction(address);

  const isSaved = details !== null;
  const name = details?.place.customName ?? getDefaultPlaceName(address);
  const isFavorite = details?.place.favorite ?? false;
  const entrance = details?.entrance ?? null;
  const needsEntrance = layer === 'personal' && entrance === null;
  const addressCoordinates = getAddressCoordinates(address);
  const pinCoordinates = layer === 'personal' ? entrance : communityPin;
  const visiblePin = pinCoordinates && {layer, coordinates: pinCoordinates};
  const handOff = useHandOff(visiblePin, addressCoordinates);

  function toggleSaved(): void {
    if (isSaved) {
      setOpenSheetName('unsave');
    } else {
      saveMutation.mutate(
        {address},
        {onSuccess: () => showToast('Place saved')},
      );
    }
  }

  function openEntranceEditor(): void {
    navigation.navigate('EntranceEditor', {address});
  }

  return (
    <ScreenContainer isUnderStatusBar>
      <PlaceMap
        address={addressCoordinates}
        pin={visiblePin}
        isSaved={isSaved}
        onToggleSaved={toggleSaved}
        onOpenMenu={() => setOpenSheetName('menu')}
      />
      <PlacePanel
        footer={
          <PlaceFooter
            needsEntrance={needsEntrance}
            isSaved={isSaved}
            handOff={handOff}
            onToggleSaved={toggleSaved}
            onSetEntrance={openEntranceEditor}
          />
        }>
        <PlaceHeading
          address={address}
          name={name}
          isFavorite={isFavorite}
          hasEntrance={entrance !== null}
          onRename={() => setOpenSheetName('rename')}
          onToggleFavorite={() =>
            saveMutation.mutate({address, changes: {favorite: !isFavorite}})
          }
        />
        <LayerToggle selectedLayer={layer} onSelect={setLayer} />
        {layer === 'personal' ? (
          <>
            <PersonalEntranceRow
              address={addressCoordinates}
              entrance={entrance}
              hasCommunityPin={communityPin !== null}
              onMove={openEntranceEditor}
              onViewCommunityPin={() => setLayer('community')}
            />
            <NoteCard
              note={details?.note ?? null}
              hasDraft={Boolean(noteDraft)}
              onEdit={() => navigation.navigate('NoteEditor', {address})}
            />
          </>
        ) : (
          <CommunityLayerPanel address={address} entrance={entrance} />
        )}
        {!visiblePin && (
          <AddressMarkerRow
            coordinates={addressCoordinates}
            handOff={needsEntrance ? handOff : null}
          />
        )}
        {layer === 'personal' && (
          <OtherDoorList address={address} onOpenDoor={onOpenDoor} />
        )}
      </PlacePanel>
      <PlaceSheets
        address={address}
        name={name}
        isSaved={isSaved}
        openSheetName={openSheetName}
        onSheetChange={setOpenSheetName}
        onOpenDoor={onOpenDoor}
        onContribute={() => {
          // Only this layer shows the contribution's pin and status.
          setLayer('community');
          openContribute();
        }}
        onUnsaved={onUnsaved}
      />
      {requirementSheet}
      {handOff.mapAppSheet}
      {/* Save turns into Unsave at the same position. */}
      {isSaved && <DoubleTapBlocker />}
    </ScreenContainer>
  );
}
