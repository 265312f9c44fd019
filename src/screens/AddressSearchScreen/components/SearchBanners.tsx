import Info from 'lucide-react-native/icons/info';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';
import {getStateName, type StateCode} from '@/models/usStates';

import {ConnectionBanner} from './ConnectionBanner';
import type {ProviderSearch} from '../useProviderSearch';

interface SearchBannersProps {
  stateCode: StateCode;
  search: ProviderSearch;
}

export function SearchBanners({
  stateCode,
  search: {status, response},
}: SearchBannersProps): ReactElement {
  if (status === 'offline' || status === 'unreachable') {
    return <ConnectionBanner />;
  }
  return (
    <>
      {response?.ignoredText ? (
        <StatusBanner
          tone="personal"
          icon={Info}
          message={`Searching ${getStateName(stateCode)} only. “${response.ignoredText}” was ignored.`}
          className="mt-5"
        />
      ) : null}
      {response?.isTruncated && (
        <StatusBanner
          tone="personal"
          icon={ListFilter}
          message="Too many matches to show. Add a city or ZIP."
          className={response.ignoredText ? 'mt-2' : 'mt-5'}
        />
      )}
    </>
  );
}
