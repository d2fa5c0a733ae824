import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment';
import { getCachePath } from '../../scripts/projectPaths';
import { getStandInUrl, STACK_PORTS } from '../stack/stackConfig';
import { runSupervised, type Supervisor } from '../stack/supervisor';

const METRO_PORT = 8081;

const platform = process.argv[2];
const ports = STACK_PORTS.dev;

const assertDevStackIsRunning = async (): Promise<void> => {
  try {
    await fetch(getStandInUrl(ports));
  } catch {
    throw new Error(
      'The emulators are not running. Start `npm run dev` in another terminal.',
    );
  }
};

/** Maps the device's loopback ports to this computer's, once the device has started. */
const reverseAndroidPorts = async (supervisor: Supervisor): Promise<void> => {
  for (const port of [
    ports.auth,
    ports.firestore,
    ports.functions,
    ports.standIns,
  ]) {
    await supervisor.runCommand({
      executable: 'adb',
      args: ['wait-for-device', 'reverse', `tcp:${port}`, `tcp:${port}`],
    });
  }
};

runSupervised(async supervisor => {
  await assertDevStackIsRunning();
  // A debug build loads the `main` entry of the project that Metro serves: this directory.
  await supervisor.startService({
    executable: 'expo',
    args: ['start', __dirname, '--localhost', `--port=${METRO_PORT}`],
    environment: EXPO_ENVIRONMENT,
    readyPattern: /Waiting on/,
    logFile: getCachePath('dev', 'phone-metro.log'),
  });
  await Promise.all([
    supervisor.runCommand({
      executable: 'react-native',
      args: [`run-${platform}`, '--no-packager', `--port=${METRO_PORT}`],
    }),
    platform === 'android' && reverseAndroidPorts(supervisor),
  ]);
  console.log('Metro is serving the app. Press Ctrl-C to stop.');
  await new Promise(() => {});
});
