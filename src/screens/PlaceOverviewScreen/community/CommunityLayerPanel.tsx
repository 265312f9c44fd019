import type {ReactElement} from 'react';

import {LAYER_ICONS} from '@/components/EntrancePin';
import {InfoRow} from '@/components/InfoRow';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {getContributionAddress} from '@/models/contribution';

import {
  CommunityLayerContent,
  type CommunityLayerProps,
} from './CommunityLayerContent';
import {REQUIREMENT_TEXTS} from './RequirementSheet';

/** The content of the Community tab. Mount it only while that tab is selected. */
export function CommunityLayerPanel(
  layerProps: CommunityLayerProps,
): ReactElement {
  const isCompact = useIsCompactWindow();
  const contributionAddress = getContributionAddress(layerProps.address);
  return contributionAddress ? (
    <CommunityLayerContent
      contributionAddress={contributionAddress}
      {...layerProps}
    />
  ) : (
    <InfoRow
      icon={isCompact ? undefined : LAYER_ICONS.community}
      tone="neutral"
      {...REQUIREMENT_TEXTS.providerAddress}
    />
  );
}
