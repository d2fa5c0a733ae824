import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { LOOPBACK_HOST, type StackPorts } from './stackConfig';

const isExecutableAvailable = (
  executable: string,
  versionFlag: string,
): boolean => spawnSync(executable, [versionFlag]).status === 0;

const isPortFree = (port: number, host: string): Promise<boolean> =>
  new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });

export const checkPrerequisites = async (ports: StackPorts): Promise<void> => {
  if (!isExecutableAvailable('java', '-version')) {
    throw new Error(
      'Java is not on the PATH. Install Java 17 or newer for the Firestore emulator.',
    );
  }
  if (!isExecutableAvailable('firebase', '--version')) {
    throw new Error(
      'The Firebase CLI is not on the PATH. Run: npm install -g firebase-tools@14.27.0',
    );
  }
  for (const [serviceName, port] of Object.entries(ports)) {
    // Expo binds "localhost", which may resolve to the IPv6 loopback address.
    const isFree =
      (await isPortFree(port, LOOPBACK_HOST)) &&
      (await isPortFree(port, 'localhost'));
    if (!isFree) {
      throw new Error(
        `Port ${port} (${serviceName}) is in use. Stop the process that listens on it.`,
      );
    }
  }
};
