import { startBackend } from '../dev/stack/backend';
import { runSupervised } from '../dev/stack/supervisor';
import { buildWebRelease, serveWebRelease } from '../dev/stack/webApp';

runSupervised(async supervisor => {
  await supervisor.runCommand({
    executable: 'jest',
    args: ['--selectProjects', 'unit', 'native'],
  });
  await Promise.all([
    startBackend(supervisor, 'test'),
    buildWebRelease(supervisor),
  ]);
  await supervisor.runCommand({
    executable: 'jest',
    args: ['--selectProjects', 'emulator'],
  });
  await serveWebRelease(supervisor);
  await supervisor.runCommand({ executable: 'playwright', args: ['test'] });
});
