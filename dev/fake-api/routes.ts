import {randomInt, randomUUID} from 'node:crypto';

import {omit} from 'es-toolkit';
import {Hono} from 'hono';

import type {components} from '@/api/generated/schema';
import {hasSameContent} from '@/models/communityPin';

import sampleAddresses from '../fake-geocoder/addresses.json';
import {formatAddressLine, formatProviderRef} from '../sampleAddresses';
import type {SignInCode} from '../smtp-sink/signInCode';

type Schemas = components['schemas'];

interface RouteListeners {
  onSignInCode: (signInCode: SignInCode) => void;
  onPinChange: (placeKey: string) => void;
}

const MAX_SNAPSHOT_COUNT = 5;

function searchSampleAddresses(
  selectedStateCode: string,
  query: string,
): Omit<Schemas['SearchResult'], 'hasCommunityPin'>[] {
  const words = query.toLowerCase().split(/\W+/);
  return sampleAddresses
    .filter(address => address.stateCode === selectedStateCode)
    .map(address => ({
      ...omit(address, ['name', 'houseNumber', 'street']),
      providerRef: formatProviderRef(address),
      addressLine: formatAddressLine(address),
      isExactMatch: true,
    }))
    .filter(({addressLine, city}) =>
      words.every(word =>
        `${addressLine} ${city}`.toLowerCase().includes(word),
      ),
    );
}

function applyContribution(
  {placeKey, lat, lon, label = null}: Schemas['ContributionRequest'],
  currentPin: Schemas['CommunityPin'] | undefined,
): Schemas['CommunityPin'] {
  const content = {lat, lon, label};
  const updatedAt = new Date().toISOString();
  return currentPin && hasSameContent(currentPin, content)
    ? {...currentPin, confirmations: currentPin.confirmations + 1, updatedAt}
    : {...content, id: randomUUID(), placeKey, confirmations: 0, updatedAt};
}

/** The success path of each route, for a single account. No business rule is applied. */
export function createRoutes({
  onSignInCode,
  onPinChange,
}: RouteListeners): Hono {
  const credentials: Schemas['SessionCredentials'] = {
    uid: randomUUID(),
    token: randomUUID(),
  };
  const pinsByPlaceKey = new Map<string, Schemas['CommunityPin']>();
  let snapshots: Schemas['Snapshot'][] = [];

  return new Hono()
    .get('/health', context =>
      context.json({status: 'ok'} satisfies Schemas['Health']),
    )
    .get('/search', context => {
      const {state = '', q: query = ''} = context.req.query();
      return context.json({
        results: searchSampleAddresses(state, query).map(result => ({
          ...result,
          hasCommunityPin: pinsByPlaceKey.has(result.providerRef),
        })),
        ignoredText: null,
        unitNumber: null,
        isQueryIncomplete: false,
        isTruncated: false,
      } satisfies Schemas['SearchResponse']);
    })
    .get('/pins', context => {
      const pin =
        pinsByPlaceKey.get(context.req.query('placeKey') ?? '') ?? null;
      return context.json({pin} satisfies Schemas['PinResponse']);
    })
    .post('/contributions', async context => {
      const request = await context.req.json<Schemas['ContributionRequest']>();
      const pin = applyContribution(
        request,
        pinsByPlaceKey.get(request.placeKey),
      );
      pinsByPlaceKey.set(pin.placeKey, pin);
      onPinChange(pin.placeKey);
      return context.json({pin} satisfies Schemas['PinResponse']);
    })
    .post('/auth/request', async context => {
      const {email} = await context.req.json<Schemas['CodeRequest']>();
      const code = String(randomInt(100_000, 1_000_000));
      onSignInCode({email, code, receivedAt: new Date().toISOString()});
      return context.body(null, 202);
    })
    .post('/auth/verify', context => context.json(credentials))
    .post('/auth/refresh', context => context.json(credentials))
    .post('/auth/sign-out', context => context.body(null, 204))
    .post('/snapshots', async context => {
      const {installationId, payload} =
        await context.req.json<Schemas['SnapshotUpload']>();
      const summary: Schemas['SnapshotSummary'] = {
        id: randomUUID(),
        createdAt: new Date().toISOString(),
        placeCount: payload.places.length,
        schemaVersion: payload.schemaVersion,
        installationId,
      };
      snapshots = [{...summary, payload}, ...snapshots].slice(
        0,
        MAX_SNAPSHOT_COUNT,
      );
      return context.json(summary, 201);
    })
    .get('/snapshots', context =>
      context.json(snapshots.map(snapshot => omit(snapshot, ['payload']))),
    )
    .get('/snapshots/:id', context => {
      const snapshot = snapshots.find(({id}) => id === context.req.param('id'));
      return snapshot ? context.json(snapshot) : context.notFound();
    })
    .delete('/account', context => {
      snapshots = [];
      return context.body(null, 204);
    });
}
