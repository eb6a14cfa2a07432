import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DomUtils, parseDocument } from 'htmlparser2';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { syncPhoneProjects } from '../../scripts/build-phone.ts';
import { findNodeForCapacitor } from '../../scripts/tools.ts';
import { LANGUAGE_CODES } from '../../src/contract/language/languages.ts';
import { ANDROID_CHANNELS } from '../../src/contract/notifications.ts';
import { APP_LINK_PREFIXES } from '../../src/server/http/app-links.ts';
import { packagePath } from '../../src/server/paths.ts';
import { nativeSourceOf, PLUGIN_PACKAGES, readProjectFile } from '../support/native/sources.ts';

const LOCATION = {
  permissions: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  usage: ['LocationWhenInUse', 'LocationAlwaysAndWhenInUse'],
};

/** What each plugin's README asks the app to declare, for the parts of it that are in use. */
const NEEDS = {
  '@aparajita/capacitor-secure-storage': {},
  '@capacitor-community/text-to-speech': {},
  '@capacitor-firebase/messaging': { entitlements: ['aps-environment'], services: ['.NotificationService'] },
  '@capacitor/app': { entitlements: ['com.apple.developer.associated-domains'] },
  '@capacitor/app-launcher': {},
  '@capacitor/camera': { usage: ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd'] },
  '@capacitor/filesystem': { apis: ['FileTimestamp'] },
  '@capacitor/geolocation': LOCATION,
  '@capacitor/haptics': {},
  '@capacitor/keyboard': {},
  '@capacitor/network': {},
  '@capacitor/share': {},
  '@capgo/background-geolocation': { ...LOCATION, modes: ['location'], apis: ['UserDefaults'] },
  '@mediagrid/capacitor-native-audio': {
    permissions: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'WAKE_LOCK'],
    services: ['us.mediagrid.capacitorjs.plugins.nativeaudio.AudioPlayerService'],
    modes: ['audio'],
  },
  'capacitor-native-settings': {},
};
/** It records through the microphone with no plugin. */
const WEB_VIEW = { permissions: ['INTERNET', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'], usage: ['Microphone'] };

const needed = (kind) => new Set([...Object.values(NEEDS), WEB_VIEW].flatMap((each) => each[kind] ?? []));
const elements = (path, name) =>
  DomUtils.getElementsByTagName(name, parseDocument(readProjectFile(path), { xmlMode: true }));
const found = (text, pattern) => new Set(text.match(pattern));

test('every installed plugin has its needs listed, and is used by an adapter', () => {
  expect(new Set(PLUGIN_PACKAGES)).toEqual(new Set(Object.keys(NEEDS)));
  const folder = 'src/app/ports/device/native';
  const adapters = readdirSync(packagePath(folder)).map((name) => readProjectFile(`${folder}/${name}`));
  expect(PLUGIN_PACKAGES.filter((name) => !adapters.some((code) => code.includes(`from '${name}'`)))).toEqual([]);
});

test('Android declares what the plugins need and nothing else', () => {
  const declared = (tag, attribute = 'android:name') =>
    elements('android/app/src/main/AndroidManifest.xml', tag)
      .filter(({ attribs }) => attribs['tools:node'] !== 'remove')
      .flatMap(({ attribs }) => attribs[attribute]?.replace('android.permission.', '') ?? []);
  expect(new Set(declared('uses-permission'))).toEqual(needed('permissions'));
  expect(new Set(declared('service'))).toEqual(needed('services'));
  expect(declared('data', 'android:pathPrefix')).toEqual(APP_LINK_PREFIXES);
  expect(declared('application', 'android:allowBackup')).toEqual(['false']);
});

test('Android’s own notification service takes the place of the plugin’s, and names only what is there', () => {
  const plugin = 'node_modules/@capacitor-firebase/messaging/android';
  const [{ attribs }] = elements(`${plugin}/src/main/AndroidManifest.xml`, 'service');
  const services = elements('android/app/src/main/AndroidManifest.xml', 'service').map((each) => each.attribs);
  expect(services).toContainEqual({ 'android:name': attribs['android:name'], 'tools:node': 'remove' });
  const service = readProjectFile('android/app/src/main/java/org/example/travelassistant/NotificationService.java');
  expect(service).toContain(`import ${attribs['android:name']};`);
  expect(service).toContain(`"${ANDROID_CHANNELS.urgent.id}"`);
  const [, tapKey] = nativeSourceOf('@capacitor-firebase/messaging', 'android').match(/bundle\.containsKey\((".*?")\)/);
  expect(service).toContain(`putExtra(${tapKey}`);
  const [, version] = readProjectFile('android/variables.gradle').match(/firebaseMessagingVersion = ('.*')/);
  expect(readProjectFile(`${plugin}/build.gradle`)).toContain(`firebaseMessagingVersion : ${version}`);
});

test('every resource that the Android project names is there', () => {
  const main = packagePath('android/app/src/main');
  const files = readdirSync(main, { recursive: true }).filter((name) =>
    /^((res|java)\/.*\.|AndroidManifest)/.test(name),
  );
  const xml = files
    .flatMap((name) => (/\.(xml|java)$/.test(name) ? readFileSync(join(main, name), 'utf8') : []))
    .join('');
  const isThere = ([, kind, name]) =>
    xml.includes(`<${kind} name="${name}"`) || files.some((file) => file.match(`res/${kind}[^/]*/${name}\\.`));
  const named = [...xml.matchAll(/@(\w+)\/([\w.]+)/g), ...xml.matchAll(/\bR\.(\w+)\.(\w+)/g)];
  expect(named.length).toBeGreaterThan(10);
  expect(named.filter((each) => !isThere(each)).map(([whole]) => whole)).toEqual([]);
});

test('iOS declares what the plugins need and nothing else', async () => {
  const [info, privacy] = ['Info.plist', 'PrivacyInfo.xcprivacy'].map((name) => readProjectFile(`ios/App/App/${name}`));
  expect(found(info, /(?<=NS)\w+(?=UsageDescription<\/key>\s*<string>.{30})/g)).toEqual(needed('usage'));
  expect(found(info.match(/UIBackgroundModes.*?<\/array>/s)[0], /(?<=<string>)[\w-]+/g)).toEqual(needed('modes'));
  expect(found(privacy, /(?<=APICategory)\w+/g)).toEqual(needed('apis'));
  expect(new Set(elements('ios/App/App/App.entitlements', 'key').map(DomUtils.textContent))).toEqual(
    needed('entitlements'),
  );
  for (const name of PLUGIN_PACKAGES.filter((each) => nativeSourceOf(each, 'ios').includes('UserDefaults')))
    expect(NEEDS[name].apis).toContain('UserDefaults');

  const project = readProjectFile('ios/App/App.xcodeproj/project.pbxproj');
  expect(project).toMatch(/PrivacyInfo.xcprivacy in Resources \*\/,/);
  expect(project.match(/CODE_SIGN_ENTITLEMENTS = App\/App.entitlements/g)).toHaveLength(2);
  expect(readProjectFile('ios/App/App/AppDelegate.swift')).toContain('.capacitorDidRegisterForRemoteNotifications');
  const icon = packagePath('ios/App/App/Assets.xcassets/AppIcon.appiconset/AppIcon-512@2x.png');
  expect(await sharp(icon).metadata()).toMatchObject({ width: 1024, hasAlpha: false });
});

/** The same names as in English, each with a text of its own. */
function expectTranslated(texts, english) {
  expect(Object.keys(texts)).toEqual(Object.keys(english));
  expect(Object.keys(texts).filter((name) => !texts[name] || texts[name] === english[name])).toEqual([]);
}

test('iOS asks for each permission in every language', () => {
  const pairs = (text, pattern) =>
    Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));
  const info = readProjectFile('ios/App/App/Info.plist');
  const project = readProjectFile('ios/App/App.xcodeproj/project.pbxproj').replaceAll('"', '');
  const english = pairs(info, /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g);
  const tags = LANGUAGE_CODES.map((code) => (code === 'zh' ? 'zh-Hans' : code));
  expect(info.match(/CFBundleLocalizations.*?<\/array>/s)[0].match(/(?<=<string>)[\w-]+/g)).toEqual(tags);
  expect(project.match(/knownRegions = \((.*?)\)/s)[1].match(/[\w-]+/g)).toEqual(expect.arrayContaining(tags));

  const [, builtId, groupId] = project.match(/(\w+) \/\* InfoPlist.strings in Resources \*\/ = .*fileRef = (\w+)/);
  expect(project.match(/isa = PBXResourcesBuildPhase;.*?\);/s)[0]).toContain(builtId);
  const [group] = project.match(new RegExp(`${groupId} [^\\n]*\\s+isa = PBXVariantGroup;.*?\\);`, 's'));
  for (const tag of tags) {
    const path = `${tag}.lproj/InfoPlist.strings`;
    expect(group).toContain(project.match(new RegExp(`(\\w{24}) .*path = ${path};`))[1]);
    const texts = pairs(readProjectFile(`ios/App/App/${path}`), /^"(\w+)" = "([^"]*)";$/gm);
    if (tag === 'en') expect(texts).toEqual(english);
    else expectTranslated(texts, english);
  }
});

test('Android has its own texts in every language, and can run right to left', () => {
  const textsIn = (folder) =>
    Object.fromEntries(
      elements(`android/app/src/main/res/${folder}/strings.xml`, 'string')
        .filter(({ attribs }) => attribs.translatable !== 'false')
        .map((element) => [element.attribs.name, DomUtils.textContent(element)]),
    );
  for (const code of LANGUAGE_CODES.filter((each) => each !== 'en')) {
    const texts = textsIn(`values-${code}`);
    expectTranslated(texts, textsIn('values'));
    // A bare apostrophe stops Android's build.
    expect(Object.values(texts).join()).not.toMatch(/(?<!\\)'/);
  }
  const [{ attribs }] = elements('android/app/src/main/AndroidManifest.xml', 'application');
  expect(attribs['android:supportsRtl']).toBe('true');
});

test.skipIf(!findNodeForCapacitor())(
  'cap sync puts the app for one server in both projects, and changes nothing else',
  () => {
    const root = mkdtempSync(join(tmpdir(), 'travel-sync-'));
    onTestFinished(() => rmSync(root, { recursive: true }));
    const filter = (path) => !/[\\/](public|symlinks|build)$/.test(path);
    for (const name of ['android', 'ios', 'package.json', 'capacitor.config.ts'])
      cpSync(packagePath(name), join(root, name), { recursive: true, filter });
    symlinkSync(packagePath('node_modules'), join(root, 'node_modules'));
    syncPhoneProjects(root, 'https://help.example.net');

    const read = (path) => readFileSync(join(root, path), 'utf8');
    const withoutRoutes = (text) => text.replace(/[^'"]*node_modules/g, '');
    for (const path of [
      'android/capacitor.settings.gradle',
      'android/app/capacitor.build.gradle',
      'ios/App/CapApp-SPM/Package.swift',
    ])
      expect(withoutRoutes(read(path))).toBe(withoutRoutes(readProjectFile(path)));
    expect(JSON.parse(read('android/app/src/main/assets/capacitor.plugins.json'))).toHaveLength(PLUGIN_PACKAGES.length);
    expect(JSON.parse(read('ios/App/App/capacitor.config.json')).packageClassList).toHaveLength(PLUGIN_PACKAGES.length);
    expect(read('android/app/src/main/res/values/strings.xml')).toContain(
      '"link_host" translatable="false">help.example.net<',
    );
    const { android, server } = JSON.parse(read('android/app/src/main/assets/capacitor.config.json'));
    expect(read(`android/app/src/main/assets/public/${server.errorPath}`)).toContain(
      `${android.minWebViewVersion} or later`,
    );
    expect(read('ios/App/App/capacitor.config.json')).not.toContain('errorPath');
    expect(read('ios/App/App/App.entitlements')).toContain('>applinks:help.example.net<');
    for (const folder of ['android/app/src/main/assets/public', 'ios/App/App/public']) {
      expect(read(`${folder}/index.html`)).toContain(
        '<meta name="server" content="https://help.example.net" data-push=""',
      );
      expect(read(`${folder}/index.html`)).toMatch(/connect-src [^;]*wss:\/\/help\.example\.net/);
      expect(
        readdirSync(join(root, folder), { recursive: true }).filter((name) => /\.(gz|br)$|^sw\.js/.test(name)),
      ).toEqual([]);
    }
  },
);

test('a browser saves none of the phone’s code', () => {
  expect(readdirSync(packagePath('dist/app/native')).length).toBeGreaterThan(0);
  expect(readProjectFile('dist/app/sw.js')).not.toContain('native/');
});

test.for(['http://travel.example.org', 'https://travel.example.org/app', 'travel.example.org'])(
  '%s is refused as a server',
  (address) => {
    const command = ['--import', 'tsx', packagePath('scripts/phone.ts'), address];
    const { status, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
    expect([status, stderr]).toEqual([1, expect.stringContaining('https address')]);
  },
);
