import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { StoreApi } from 'zustand';

const STORE_DIRECTORY = path.join(__dirname, '../../src/stores');

/** Returns every zustand store to its initial state, as a restart of the app does. */
export function resetStores() {
  for (const fileName of readdirSync(STORE_DIRECTORY).filter((name) => name.endsWith('Store.ts'))) {
    const moduleExports = jest.requireActual<Record<string, StoreApi<unknown>>>(
      path.join(STORE_DIRECTORY, fileName),
    );
    for (const store of Object.values(moduleExports).filter((value) => value.getInitialState)) {
      store.setState(store.getInitialState(), true);
    }
  }
}
