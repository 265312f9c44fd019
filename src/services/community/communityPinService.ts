import {fetchCommunityPin} from '@/api/communityApi';
import {
  deleteCachedPin,
  upsertCachedPin,
} from '@/database/communityPinCacheRepository';
import {getCurrentTimestamp} from '@/models/timestamps';

import {defineContextState} from '../contextState';
import type {ServiceContext} from '../serviceContext';

const getRequestOrder = defineContextState(() => ({
  lastSequenceNumber: 0,
  storedSequenceNumbers: new Map<string, number>(),
}));

/** The only writer of the pin cache. A failed request changes nothing. */
export async function refreshCommunityPin(
  context: ServiceContext,
  placeKey: string,
): Promise<void> {
  const order = getRequestOrder(context);
  const sequenceNumber = ++order.lastSequenceNumber;
  const {pin} = await fetchCommunityPin(context.apiClient, placeKey);
  // A slow response must not overwrite that of a later request.
  if (sequenceNumber < (order.storedSequenceNumbers.get(placeKey) ?? 0)) {
    return;
  }
  order.storedSequenceNumbers.set(placeKey, sequenceNumber);

  if (pin === null) {
    await deleteCachedPin(context.database, placeKey);
  } else {
    await upsertCachedPin(context.database, {
      placeKey,
      communityPinId: pin.id,
      lat: pin.lat,
      lon: pin.lon,
      label: pin.label,
      confirmations: pin.confirmations,
      cachedAt: getCurrentTimestamp(),
    });
  }
  await context.notifyChange('communityPinCache');
}
