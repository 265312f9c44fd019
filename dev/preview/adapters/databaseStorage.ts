import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import {getSettings} from '@/database/settingsRepository';

import type {FakeSqlOptions} from '../../fakes/fakeSql';
import {storedSelectedState} from '../previewState';

const CACHE_NAME = 'preview.database';
const IMAGE_CACHE_KEY = '/doormark.sqlite';

export async function deleteStoredDatabase(): Promise<void> {
  await caches.delete(CACHE_NAME);
}

/**
 * Keeps the database in Cache Storage. For benchmarks, `?persistence=off` skips
 * the writes to it, and `?databaseImageUrl=` starts from a prepared SQLite file.
 */
export async function loadSqlOptions(): Promise<FakeSqlOptions> {
  const query = new URLSearchParams(location.search);
  const imageUrl = query.get('databaseImageUrl');
  const cache = await caches.open(CACHE_NAME);
  const response = await (imageUrl
    ? fetch(imageUrl)
    : cache.match(IMAGE_CACHE_KEY));
  return {
    sqlJsConfig: {locateFile: () => sqlWasmUrl},
    image: response && new Uint8Array(await response.arrayBuffer()),
    onWrite:
      query.get('persistence') === 'off'
        ? undefined
        : async (executor, exportImage) => {
            await cache.put(
              IMAGE_CACHE_KEY,
              new Response(new Uint8Array(exportImage())),
            );
            storedSelectedState.set(
              (await getSettings(executor)).selectedState,
            );
          },
  };
}
