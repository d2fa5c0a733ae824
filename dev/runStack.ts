import { startBackend } from './stack/backend';
import { getWebUrl, STACK_PORTS } from './stack/stackConfig';
import { runSupervised } from './stack/supervisor';
import { startWebDevServer } from './stack/webApp';

const stackName = process.argv[2] === 'test' ? 'test' : 'dev';

const waitForInterrupt = (): Promise<void> => new Promise(() => {});

runSupervised(async supervisor => {
  await startBackend(supervisor, stackName);
  await startWebDevServer(supervisor, stackName);
  console.log(`Tumáš is ready at ${getWebUrl(STACK_PORTS[stackName])}`);
  console.log('Test logins are in dev/README.md. Press Ctrl-C to stop.');
  await waitForInterrupt();
});
