import {partition} from 'es-toolkit';
import {memo, type ReactElement} from 'react';

import type {SearchResponse, SearchResult} from '@/api/searchApi';
import {SectionHeading} from '@/components/SectionHeading';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {formatCount} from '@/models/text';
import {getStateName, type StateCode} from '@/models/usStates';

import {AddressResultRow} from './AddressResultRow';
import {DoorChoiceSheet} from './DoorChoiceSheet';
import {useResultSelection} from '../useResultSelection';

interface ProviderResultsProps {
  stateCode: StateCode;
  response: SearchResponse;
}

function ProviderResultSections({
  stateCode,
  response: {results, unitNumber},
}: ProviderResultsProps): ReactElement {
  const {selectResult, doorChoice, isChoosingDoor, closeDoorChoice} =
    useResultSelection(stateCode, unitNumber);
  const [exactResults, similarResults] = partition(
    results,
    result => result.isExactMatch,
  );
  useAnnouncement(formatCount(results.length, 'result'));

  function renderRow(result: SearchResult): ReactElement {
    return (
      <AddressResultRow
        key={result.providerRef}
        result={result}
        unitNumber={unitNumber}
        onPress={() => selectResult(result)}
      />
    );
  }

  return (
    <>
      {exactResults.length > 0 && (
        <SectionHeading title={`Addresses in ${getStateName(stateCode)}`} />
      )}
      {exactResults.map(renderRow)}
      {similarResults.length > 0 && (
        <SectionHeading title="Similar addresses" />
      )}
      {similarResults.map(renderRow)}
      {doorChoice && (
        <DoorChoiceSheet
          isOpen={isChoosingDoor}
          choice={doorChoice}
          onClose={closeDoorChoice}
        />
      )}
    </>
  );
}

// Memoized so that a keystroke does not render up to 50 rows again.
export const ProviderResults = memo(ProviderResultSections);
