import { Dimensions } from 'react-native';
import { expoClipboard } from '../src/platform/expo/system';
import type { Services } from '../src/platform/services';
import { withSampleKeys } from './sampleLogin';
import { BrowserDocuments } from './standIns/browserDocuments';
import { createStandInServices, type StandInServices } from './standIns/createStandInServices';
import { StandInKeyValueStore, StandInSecureStore, type StringMap } from './standIns/storage';

declare global {
  interface Window {
    /** The stand-ins, for steering from the browser's console or a screenshot scene. */
    standIns: StandInServices;
    /** Set by browser automation to adjust the stand-ins before the app starts. */
    prepareStandIns?(standIns: StandInServices): void;
    /** The system text size that the app is told about at the next resize. */
    fontScale?: number;
  }
}

function createLocalStorageMap(prefix: string): StringMap {
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .values(),
  };
}

/** A stand-in phone whose storage survives a reload. */
export function createBrowserServices(apiPort: string): Services {
  const standIns = createStandInServices(`http://${location.hostname}:${apiPort}`);
  standIns.keyValueStore = new StandInKeyValueStore(createLocalStorageMap('data:'));
  standIns.secureStore = new StandInSecureStore(createLocalStorageMap('secure:'));
  standIns.network.setConnected(navigator.onLine);
  window.addEventListener('online', () => standIns.network.setConnected(true));
  window.addEventListener('offline', () => standIns.network.setConnected(false));
  window.standIns = standIns;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = window.fontScale ?? 1;
  });

  if (window.prepareStandIns) {
    window.prepareStandIns(standIns);
    return standIns;
  }

  // A person is using the preview, so files, links and the clipboard go through the browser.
  const openTab = async (url: string) => void window.open(url, '_blank', 'noopener');
  Object.assign(standIns.links, { openWebPage: openTab, openUrl: openTab });
  return {
    ...standIns,
    clipboard: expoClipboard,
    documents: new BrowserDocuments(),
    secureStore: withSampleKeys(standIns),
  };
}
