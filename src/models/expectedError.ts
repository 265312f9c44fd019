/** A failure that is not a defect, such as a lost connection. It is never reported. */
export class ExpectedError extends Error {
  override name = 'ExpectedError';
}
