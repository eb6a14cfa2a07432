import { appendFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Rejection } from './bridge.ts';

export function fakeFilesystem(folder) {
  const pathOf = ({ directory, path }) => join(folder, directory, path);
  const methods = {
    async writeFile({ data, recursive, ...place }) {
      if (recursive) await mkdir(dirname(pathOf(place)), { recursive });
      await writeFile(pathOf(place), data, 'base64');
    },
    appendFile: ({ data, ...place }) => appendFile(pathOf(place), data, 'base64'),
    async mkdir({ recursive, ...place }) {
      if (!(await mkdir(pathOf(place), { recursive }))) return new Rejection({ code: 'OS-PLUG-FILE-0010' });
    },
    rename: ({ directory, from, toDirectory, to }) =>
      rename(join(folder, directory, from), join(folder, toDirectory, to)),
    readdir: async (place) => ({ files: (await readdir(pathOf(place))).map((name) => ({ name })) }),
    getUri: async (place) => ({ uri: pathToFileURL(pathOf(place)).href }),
    deleteFile: (place) => rm(pathOf(place)),
    rmdir: ({ recursive, ...place }) => rm(pathOf(place), { recursive }),
  };
  const explain = ({ code }) => new Rejection({ code: code === 'ENOENT' ? 'OS-PLUG-FILE-0008' : 'OS-PLUG-FILE-0013' });
  return Object.fromEntries(
    Object.entries(methods).map(([name, run]) => [name, (options) => run(options).catch(explain)]),
  );
}

export function fakeOthers(state) {
  const done = () => undefined;
  return {
    App: { minimizeApp: done, getState: () => ({ isActive: true }) },
    Keyboard: { getResizeMode: () => ({ mode: 'native' }), setAccessoryBarVisible: done },
    Haptics: { impact: done, notification: done },
    NativeSettings: { open: () => ({ status: true }) },
    AppLauncher: { openUrl: () => ({ completed: state.hasOtherApps }) },
    Share: { share: () => state.sharing ?? {} },
    TextToSpeech: { getSupportedLanguages: () => ({ languages: state.voices ?? [] }), speak: done, stop: done },
    Camera: { getPhoto: () => state.photo },
    SecureStorage: {
      internalGetItem: ({ prefixedKey }) => ({ data: state.secrets.get(prefixedKey) ?? null }),
      internalSetItem: ({ prefixedKey, data }) => void state.secrets.set(prefixedKey, data),
      internalRemoveItem: ({ prefixedKey }) => ({ success: state.secrets.delete(prefixedKey) }),
    },
    FirebaseMessaging: {
      checkPermissions: () => ({ receive: state.notifications }),
      requestPermissions() {
        if (state.notifications === 'prompt') state.notifications = state.answer;
        return { receive: state.notifications };
      },
      createChannel: done,
      getToken: () => ({ token: 'token-of-this-phone' }),
      deleteToken: done,
      getDeliveredNotifications: () => ({ notifications: state.delivered }),
      removeDeliveredNotifications: done,
      removeAllDeliveredNotifications: done,
    },
  };
}
