import type {ReactElement} from 'react';

import {PendingReadScreen} from '@/components/PendingReadScreen';
import {useSavedPlaceMatches} from '@/hooks/useAddressSearch';
import {getAddressCoordinates} from '@/models/savedPlace';
import {US_STATES} from '@/models/usStates';
import type {StackScreenProps} from '@/navigation/routes';

import {PositionEditor} from './components/PositionEditor';

const CITY_ZOOM = 12;
const STATE_ZOOM = 6;

/** The map starts around the last visited place in the state, or on the whole state. */
export function AddPlacePositionScreen({
  route,
}: StackScreenProps<'AddPlacePosition'>): ReactElement {
  const {stateCode} = route.params;
  const lastVisitQuery = useSavedPlaceMatches(stateCode, '', 1);
  if (!lastVisitQuery.data) {
    return <PendingReadScreen title="Add a place" query={lastVisitQuery} />;
  }
  const [lastPlace] = lastVisitQuery.data.places;
  const initialCamera = lastPlace
    ? {center: getAddressCoordinates(lastPlace), zoom: CITY_ZOOM}
    : {center: US_STATES[stateCode].center, zoom: STATE_ZOOM};
  return <PositionEditor initialCamera={initialCamera} {...route.params} />;
}
