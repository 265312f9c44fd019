import {uniqBy} from 'es-toolkit';

import addresses from '../dev/fake-geocoder/addresses.json';
import {formatProviderRef, formatSearchQuery} from '../dev/sampleAddresses';
import {expect, test} from './support/fixtures';

test("formatProviderRef matches the server's providerRef for each sample street", async ({
  server,
}) => {
  for (const address of uniqBy(addresses, ({street}) => street)) {
    const {results} = await server.callApi('GET', '/search', {
      params: {state: address.stateCode, q: formatSearchQuery(address)},
    });

    expect
      .soft(results.map(result => result.providerRef))
      .toContain(formatProviderRef(address));
  }
});
