import {startDisposableStack} from '../../dev/stack/disposableStack';

/** Returns the global teardown. */
export default async function startStack(): Promise<() => Promise<void>> {
  const {previewUrl, stop} = await startDisposableStack({
    usesRedis: Boolean(process.env.E2E_REDIS),
  });
  process.env.E2E_PREVIEW_URL = previewUrl;
  return stop;
}
