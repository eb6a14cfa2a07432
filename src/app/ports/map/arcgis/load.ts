import { MAP_CODE_URL } from '../code.ts';
import { answerOwnRequests } from './own-tiles.ts';

export type Sdk = typeof import('./sdk.ts');

let loading: Promise<Sdk> | undefined;

async function load(): Promise<Sdk> {
  // The SDK needs it, and would be downloaded only to fail. The screen then shows its list.
  if (!('withResolvers' in Promise)) throw new Error('This browser is too old for the map');
  const sdk: Sdk = await import(/* @vite-ignore */ `${MAP_CODE_URL}/sdk.js`);
  // Each of these would otherwise be fetched from Esri.
  sdk.config.assetsPath = MAP_CODE_URL;
  sdk.config.fontsUrl = `${MAP_CODE_URL}/fonts`;
  sdk.config.request.useIdentity = false;
  sdk.config.request.interceptors?.push(answerOwnRequests);
  sdk.setLocale('en');
  return sdk;
}

export function loadSdk(): Promise<Sdk> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
