import {nativeCrypto} from './nativeCrypto';

jest.mock('react-native-quick-crypto', () =>
  require('./__tests__/quickCryptoMock'),
);

describe('nativeCrypto', () => {
  it('encodes text as UTF-8 and base64', () => {
    expect(nativeCrypto.encodeBase64(nativeCrypto.encodeUtf8('Café 🚪'))).toBe(
      'Q2Fmw6kg8J+aqg==',
    );
  });

  it('decodes base64 and UTF-8', () => {
    expect(
      nativeCrypto.decodeUtf8(nativeCrypto.decodeBase64('Q2Fmw6kg8J+aqg==')),
    ).toBe('Café 🚪');
  });

  it('generates distinct random values of the requested length', () => {
    const bytes = nativeCrypto.generateRandomBytes(16);

    expect(bytes.buffer.byteLength).toBe(16);
    expect(bytes).not.toEqual(nativeCrypto.generateRandomBytes(16));
  });
});
