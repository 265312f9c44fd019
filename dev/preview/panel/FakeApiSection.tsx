import {useMutation, useQuery} from '@tanstack/react-query';
import axios from 'axios';
import type {ReactElement} from 'react';

import type {FakeApiSwitches} from '../../fake-api/switches';
import {FAKE_API_SWITCHES_PATH} from '../proxyRoutes';
import {OptionGroup} from './OptionGroup';

export function FakeApiSection(): ReactElement | null {
  const {data: switches, refetch} = useQuery({
    queryKey: [FAKE_API_SWITCHES_PATH],
    queryFn: async () =>
      (await axios.get<FakeApiSwitches>(FAKE_API_SWITCHES_PATH)).data,
  });
  const {mutate: updateSwitches} = useMutation({
    mutationFn: (changes: Partial<FakeApiSwitches>) =>
      axios.patch(FAKE_API_SWITCHES_PATH, changes),
    onSuccess: () => refetch(),
  });
  if (!switches) {
    return null;
  }
  return (
    <section>
      <h2>Fake API</h2>
      <OptionGroup
        label="Server"
        options={{Reachable: false, Unreachable: true}}
        value={switches.isOffline}
        onChange={isOffline => updateSwitches({isOffline})}
      />
      <OptionGroup
        label="Delay"
        options={{None: 0, '3 s': 3000, '20 s': 20_000}}
        value={switches.delayMs}
        onChange={delayMs => updateSwitches({delayMs})}
      />
      <OptionGroup
        label="Refusal"
        options={{400: 400, 401: 401, 429: 429, 503: 503, Off: null}}
        value={switches.refusalStatus}
        onChange={refusalStatus => updateSwitches({refusalStatus})}
      />
    </section>
  );
}
