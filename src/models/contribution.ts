import {formatShortAddress} from './addressFormats';
import {
  hasSameContent,
  type CommunityPinCache,
  type PinContent,
} from './communityPin';
import type {PlaceAddress} from './savedPlace';

export type ContributionKind = 'new' | 'correction' | 'confirmation';

export interface ContributionAddress {
  placeKey: string;
  /** Names the address in lists. It is never sent. */
  addressText: string;
}

export interface ContributionDraft extends ContributionAddress, PinContent {
  kind: ContributionKind;
  targetPinId: string | null;
}

export interface Contribution extends ContributionDraft {
  /** Also the request's idempotency key. */
  id: string;
  uid: string;
  state: 'pending_local' | 'sent' | 'accepted' | 'rejected';
  createdAt: string;
  /** The reason for a rejection, in the user's words. */
  error: string | null;
  errorCode: string | null;
  attemptCount: number;
  nextAttemptAt: string | null;
}

/** Null for a place that the user added. All doors at an address share its pin. */
export function getContributionAddress(
  address: PlaceAddress,
): ContributionAddress | null {
  return address.providerRef
    ? {
        placeKey: address.providerRef,
        addressText: formatShortAddress({...address, unitNumber: null}),
      }
    : null;
}

function getContributionKind(
  content: PinContent,
  currentPin: CommunityPinCache | null,
): ContributionKind {
  if (!currentPin) {
    return 'new';
  }
  return hasSameContent(content, currentPin) ? 'confirmation' : 'correction';
}

/** `currentPin` is the pin that the user saw, so that an unseen change gives a conflict. */
export function createContributionDraft(
  {placeKey, addressText}: ContributionAddress,
  {lat, lon, label}: PinContent,
  currentPin: CommunityPinCache | null,
): ContributionDraft {
  return {
    kind: getContributionKind({lat, lon, label}, currentPin),
    placeKey,
    addressText,
    targetPinId: currentPin?.communityPinId ?? null,
    lat,
    lon,
    label,
  };
}

/** Retargets a conflicting contribution. Null for the confirmation of a removed pin. */
export function createResendDraft(
  contribution: Contribution,
  currentPin: CommunityPinCache | null,
): ContributionDraft | null {
  const content =
    contribution.kind === 'confirmation' ? currentPin : contribution;
  return content && createContributionDraft(contribution, content, currentPin);
}

export function isSameRequest(
  first: ContributionDraft,
  second: ContributionDraft,
): boolean {
  return (
    first.placeKey === second.placeKey &&
    first.targetPinId === second.targetPinId &&
    hasSameContent(first, second)
  );
}

export function isQueued({state}: Contribution): boolean {
  return state === 'pending_local' || state === 'sent';
}

export function isRateLimited({errorCode}: Contribution): boolean {
  return errorCode === 'daily_limit_reached';
}

export function hasConflict({errorCode}: Contribution): boolean {
  return errorCode === 'pin_already_exists' || errorCode === 'stale_target_pin';
}
