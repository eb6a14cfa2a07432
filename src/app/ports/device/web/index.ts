import { directionsUrl } from '../directions.ts';
import type { Device } from '../port.ts';
import { webLocation } from './location.ts';
import { pickPhoto } from './photos.ts';

export const webDevice: Device = {
  location: webLocation,
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  pickPhoto,
  openDirections: (to, name) => void open(directionsUrl(to, name), '_blank', 'noreferrer'),
};
