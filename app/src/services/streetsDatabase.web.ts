import type { KeptStreetTile } from '@cwm/core';

export interface StoredTile extends Omit<KeptStreetTile, 'width'> {
  /** Missing from what version 2 stored. */
  readonly width?: number;
  readonly name: string;
  readonly tileUrl: string;
  readonly picture: Blob;
}

const STORE = 'tiles';
let database: Promise<IDBDatabase> | undefined;

function open(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('streets');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE, { keyPath: 'name' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Runs the work in one transaction, and resolves to the result of the request that it returns. */
export async function inTileStore<T = void>(
  mode: IDBTransactionMode,
  work: (store: IDBObjectStore) => IDBRequest<T> | undefined,
): Promise<T> {
  const transaction = (await (database ??= open())).transaction(STORE, mode, { durability: 'relaxed' });
  const request = work(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request?.result as T);
    transaction.onabort = () => reject(transaction.error);
  });
}
