import { Rejection } from './bridge.ts';

const failure = (number) => new Rejection({ code: `OS-PLUG-GLOC-${number}` });

/**
 * `state.location` is the permission (prompt, granted, approximate or denied), and `state.answer` is what the person
 * says when asked. `state.isLocationOff` is the phone's own switch, and `state.isIndoors` leaves it with no GPS.
 */
export function fakeLocation(state, platform) {
  const watches = new Map();
  let service = null;
  let prompts = 0;

  function status() {
    const isApproximate = state.location === 'approximate';
    return isApproximate
      ? { location: 'prompt-with-rationale', coarseLocation: 'granted' }
      : { location: state.location, coarseLocation: state.location };
  }
  function prompt(wantsPrecise) {
    if (state.location !== 'prompt' && !(state.location === 'approximate' && wantsPrecise)) return;
    prompts++;
    state.location = state.answer;
  }
  function refusal({ enableHighAccuracy }) {
    prompt(enableHighAccuracy);
    if (state.location === 'denied') return failure('0003');
    return state.isLocationOff && failure('0007');
  }
  const coords = () => ({
    latitude: state.position.lat,
    longitude: state.position.lon,
    accuracy: state.location === 'approximate' ? 2000 : 8,
  });

  return {
    Geolocation: {
      checkPermissions: () => (state.isLocationOff ? failure('0007') : status()),
      requestPermissions: () => (state.isLocationOff ? failure('0007') : (prompt(true) ?? status())),
      getCurrentPosition: (options) => refusal(options) || { coords: coords(), timestamp: Date.now() },
      watchPosition: (options, { callbackId, reply }) => refusal(options) || void watches.set(callbackId, reply),
      clearWatch: ({ id }) => void watches.delete(id),
    },
    BackgroundGeolocation: {
      start(_, { reply }) {
        if (service || state.location !== 'granted' || state.isLocationOff) return new Rejection({});
        service = reply;
      },
      stop() {
        service = null;
      },
    },
    isServiceRunning: () => service !== null,
    isWatching: () => watches.size > 0,
    locationPrompts: () => prompts,
    /** A locked phone is sure to report only through the service, and Android's has only GPS that is good enough. */
    async moveTo(position, time = Date.now()) {
      state.position = position;
      if (state.isLocationOff) return;
      if (!state.isIndoors || platform === 'ios') await service?.({ ...coords(), time });
      if (!state.isLocked) for (const reply of watches.values()) await reply({ coords: coords(), timestamp: time });
    },
  };
}
