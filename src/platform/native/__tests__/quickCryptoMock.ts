// The library's own Jest mock lacks its string conversions.
export {randomBytes, subtle} from 'node:crypto';

export const install = jest.fn();

export function ab2str(buffer: ArrayBuffer, encoding: BufferEncoding) {
  return Buffer.from(buffer).toString(encoding);
}

export function binaryLikeToArrayBuffer(
  input: string | Uint8Array,
  encoding?: BufferEncoding,
) {
  return new Uint8Array(
    typeof input === 'string' ? Buffer.from(input, encoding) : input,
  ).buffer;
}
