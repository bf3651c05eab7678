import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SimulatedPhone } from '../../simulator/createSimulatedPhone';
import type { PhoneState } from '../../simulator/phoneState';

interface SavedPhone {
  state: PhoneState;
  sqliteFile: Uint8Array;
}

const saveDelayMs = 50;

export async function loadPhone(storageKey: string) {
  const savedPhone = await get<SavedPhone>(storageKey);
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  return { state: savedPhone?.state, sqlite: new Database(savedPhone?.sqliteFile) };
}

/** Saves `phone` to IndexedDB after each change, so that a reload acts as an app restart. */
export function keepPhoneSaved(storageKey: string, phone: SimulatedPhone) {
  let timer: number | undefined;

  function savePhone() {
    timer = undefined;
    const state = { ...phone.getState(), ringingCaller: null, initialLink: null };
    return set(storageKey, { state, sqliteFile: phone.sqlite.export() } satisfies SavedPhone);
  }

  function scheduleSave() {
    timer ??= window.setTimeout(savePhone, saveDelayMs);
  }

  const subscriptions = [phone.store.subscribe(scheduleSave), phone.onCommit(scheduleSave)];

  function erasePhone() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    return del(storageKey);
  }

  return { savePhone, erasePhone };
}
