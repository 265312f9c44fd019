import fc from 'fast-check';

import {STATE_CODES} from '@/models/usStates';

import {searchAddresses} from './searchApi';
import {createTestContext} from '../../dev/testing/createTestContext';

const stateArbitrary = fc.constantFrom(...STATE_CODES);

it('sends the chosen state with any query', async () => {
  const {context, api} = await createTestContext();
  api.onGet('/search').reply(200, {results: []});

  await fc.assert(
    fc.asyncProperty(stateArbitrary, fc.string(), async (stateCode, query) => {
      await searchAddresses(context.apiClient, {stateCode, query});

      expect(api.history.get.at(-1).params).toEqual({
        state: stateCode,
        q: query,
      });
    }),
  );
});

it('returns exactly the results of the chosen state for any response', async () => {
  const {context, api} = await createTestContext();

  await fc.assert(
    fc.asyncProperty(stateArbitrary, fc.string(), async (stateCode, query) => {
      api
        .onGet('/search')
        .reply(200, {results: STATE_CODES.map(code => ({stateCode: code}))});

      const {results} = await searchAddresses(context.apiClient, {
        stateCode,
        query,
      });

      expect(results).toEqual([{stateCode}]);
    }),
  );
});
