import { packagePath } from '../src/server/paths.ts';
import { SetupError } from '../src/server/setup-error.ts';

const USAGE =
  'Give the server’s https address, with no path, since phones refuse plain http: npm run phone -- https://travel.example.org';

function readServerUrl(given = ''): string {
  const url = URL.parse(given);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) throw new SetupError(USAGE);
  return url.origin;
}

try {
  const serverUrl = readServerUrl(process.argv[2]);
  // It takes seconds to load, which a mistyped address should not wait for.
  const { syncPhoneProjects } = await import('./build-phone.ts');
  syncPhoneProjects(packagePath('.'), serverUrl);
  console.log(`Both projects now hold the app for ${serverUrl}.`);
  console.log('Open android/ in Android Studio, or ios/App/App.xcodeproj in Xcode.');
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
