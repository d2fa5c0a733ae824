import { execFileSync } from 'node:child_process';

import {
  getWebUrl,
  LOOPBACK_HOST,
  STACK_PORTS,
} from '../../../dev/stack/stackConfig';

export const WEB_URL = getWebUrl(STACK_PORTS.test);

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK_HOST}`,
    '--use-fake-device-for-media-stream',
  ],
};

export const PHONE_OPTIONS = {
  baseURL: WEB_URL,
  viewport: { width: 390, height: 844 },
  locale: 'sk-SK',
  timezoneId: 'Europe/Bratislava',
};
