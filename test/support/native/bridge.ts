import { readPlugins, readProjectFile } from './sources.ts';

const BRIDGE_SCRIPTS = {
  android: 'node_modules/@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: 'node_modules/@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};
/** Capacitor itself reads these, not the plugin. */
const OF_THE_BRIDGE = ['addListener', 'removeListener', 'checkPermissions', 'requestPermissions', 'appRestoredResult'];

/** An iPhone accepts a listener for these, and never calls it. */
const ANDROID_EVENTS = ['backButton', 'appRestoredResult'];

/** What a plugin passes to `call.reject`. */
export class Rejection {
  constructor(error) {
    this.error = error;
  }
}

function plantBridge({ platform, PluginHeaders }) {
  const isEnabled = () => false;
  Object.assign(window, { WEBVIEW_SERVER_URL: location.origin, Capacitor: { Plugins: {}, PluginHeaders } });
  if (platform === 'android') {
    window.androidBridge = { postMessage: (text) => window.toNative(JSON.parse(text)) };
    Object.assign(window, {
      CapacitorCookiesAndroidInterface: { isEnabled },
      CapacitorHttpAndroidInterface: { isEnabled },
    });
  } else {
    window.webkit = { messageHandlers: { bridge: { postMessage: window.toNative } } };
    window.prompt = () => 'false';
  }
}

/**
 * Runs Capacitor's own bridge script in the page, with `plugins` in place of the native side. A method, option,
 * event or error that the plugin's source lacks is put in `faults`.
 */
export async function attachBridge(page, platform, plugins, faults) {
  const { headers, unknownIn } = readPlugins(platform);
  const calls = [];
  const retained = [];
  let listeners = [];

  function check(pluginId, name, passed) {
    faults.push(...unknownIn(pluginId, OF_THE_BRIDGE.includes(name) ? { ...passed, fields: undefined } : passed));
  }

  function answer({ callbackId, pluginId, methodName }, result, name = methodName) {
    const outcome =
      result instanceof Rejection ? { success: false, error: result.error } : { success: true, data: result };
    check(pluginId, name, { fields: outcome.data, error: outcome.error });
    // The page may have gone by now.
    return page
      .evaluate((reply) => window.Capacitor.fromNative(reply), { callbackId, pluginId, ...outcome })
      .catch(() => {});
  }

  /** An event that nobody listens to is kept for the first listener, as the plugins do for links and taps. */
  async function emit(pluginId, event, data) {
    const hearing = listeners.filter((each) => each.pluginId === pluginId && each.options.eventName === event);
    if (hearing.length === 0) retained.push([pluginId, event, data]);
    await Promise.all(hearing.map((each) => answer(each, data, event)));
  }

  async function onCall(call) {
    const { pluginId, methodName, options } = call;
    if (pluginId === 'Console') return;
    calls.push(call);
    if (!ANDROID_EVENTS.includes(options.eventName) || platform === 'android')
      check(pluginId, methodName, { fields: options, event: options.eventName });
    if (methodName === 'removeListener') {
      listeners = listeners.filter(({ callbackId }) => callbackId !== options.callbackId);
    } else if (methodName === 'addListener') {
      listeners.push(call);
      for (const each of retained.splice(0)) await emit(...each);
    } else if (plugins[pluginId]?.[methodName]) {
      const { rtype } = headers.find(({ name }) => name === pluginId).methods.find(({ name }) => name === methodName);
      const result = await plugins[pluginId][methodName](options, { ...call, reply: (data) => answer(call, data) });
      if (rtype === 'promise' || result) await answer(call, result);
    } else faults.push(`The fake has no ${pluginId}.${methodName}`);
  }

  await page.exposeFunction(
    'toNative',
    (call) => void onCall(call).catch((error) => page.isClosed() || faults.push(String(error))),
  );
  const planting = `(${plantBridge})(${JSON.stringify({ platform, PluginHeaders: headers })});`;
  await page.addInitScript(planting + readProjectFile(BRIDGE_SCRIPTS[platform]));

  return {
    emit,
    /** The options of every call so far to a method, given as `Plugin.method`. */
    callsTo: (name) =>
      calls.filter((each) => `${each.pluginId}.${each.methodName}` === name).map((each) => each.options),
    forgetListeners() {
      listeners = [];
    },
  };
}
