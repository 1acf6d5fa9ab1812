import {createStore, useAtomValue} from 'jotai';
import {atomWithStorage} from 'jotai/utils';

import {DEFAULT_SETTINGS, type PreviewSettings} from './previewSettings';

const store = createStore();
const overridesAtom = atomWithStorage<Partial<PreviewSettings>>(
  'previewSettings',
  {},
  undefined,
  {getOnInit: true},
);

export function getSettings(): PreviewSettings {
  return {...DEFAULT_SETTINGS, ...store.get(overridesAtom)};
}

/** Storage events carry a change between the dev panel and the app's iframe. */
export function updateSettings(changes: Partial<PreviewSettings>): void {
  store.set(overridesAtom, overrides => ({...overrides, ...changes}));
}

export function subscribeToSettings(listener: () => void): () => void {
  return store.sub(overridesAtom, listener);
}

export function useSettings(): PreviewSettings {
  return {...DEFAULT_SETTINGS, ...useAtomValue(overridesAtom, {store})};
}
