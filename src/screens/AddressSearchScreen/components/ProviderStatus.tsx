import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {InfoRow, type InfoRowProps} from '@/components/InfoRow';
import {LabeledButton} from '@/components/LabeledButton';
import {SectionHeading} from '@/components/SectionHeading';
import {SkeletonRow} from '@/components/SkeletonRow';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {EXAMPLE_QUERY, MAX_QUERY_LENGTH} from '@/models/addressQuery';
import {getStateName, type StateCode} from '@/models/usStates';

import type {SearchStatus} from '../useProviderSearch';

function describeStatus(
  status: SearchStatus,
  stateName: string,
): InfoRowProps | null {
  return match<SearchStatus, InfoRowProps | null>(status)
    .with('needsHouseNumber', () => ({
      icon: Hash,
      title: 'Add a house number',
      description: `New addresses need one, like ${EXAMPLE_QUERY}. Names match your saved places only.`,
    }))
    .with('needsStreet', () => ({
      icon: TextCursorInput,
      title: 'Keep typing the street name',
      description:
        'Addresses appear once the whole name is in. If it already is, add a city or ZIP.',
    }))
    .with('tooLong', () => ({
      icon: TextCursorInput,
      tone: 'warning',
      title: 'That is too long to search',
      description: `Use ${MAX_QUERY_LENGTH} characters or fewer: the number, street and city are enough.`,
    }))
    .with('noMatch', () => ({
      icon: SearchX,
      tone: 'neutral',
      title: `No match in ${stateName}`,
      description:
        'Check the spelling, or add a city or ZIP. Many new and commercial buildings are not listed.',
    }))
    .with('offline', () => ({
      icon: CloudOff,
      tone: 'neutral',
      title: 'Waiting for a connection',
      description: 'This search runs as soon as you are back online.',
    }))
    .with('unreachable', () => ({
      icon: CloudOff,
      tone: 'neutral',
      title: 'Address search is not answering',
      description:
        'The signal may be weak, or the service may be down. Your saved places still work.',
    }))
    .with('rateLimited', () => ({
      icon: Hourglass,
      tone: 'warning',
      title: 'Too many searches right now',
      description:
        'Wait a minute, then try again. Your saved places still work.',
    }))
    .with('empty', 'loading', 'results', () => null)
    .exhaustive();
}

interface ProviderStatusProps {
  stateCode: StateCode;
  status: SearchStatus;
  onRetry: () => void;
}

/** Stands in for the provider's results while there are none, and says why. */
export function ProviderStatus({
  stateCode,
  status,
  onRetry,
}: ProviderStatusProps): ReactElement {
  const stateName = getStateName(stateCode);
  const explanation = describeStatus(status, stateName);
  useAnnouncement(explanation?.title ?? null);
  return (
    <>
      <SectionHeading title={`Addresses in ${stateName}`} />
      {explanation ? (
        <View className="gap-4 pb-1 pt-3">
          <InfoRow {...explanation} />
          {(status === 'unreachable' || status === 'rateLimited') && (
            <LabeledButton label="Retry" icon={RotateCw} onPress={onRetry} />
          )}
        </View>
      ) : (
        <View role="progressbar" aria-label="Loading addresses">
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
        </View>
      )}
    </>
  );
}
