import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ROOT } from '../../scripts/projectPaths';

interface Command {
  executable: string;
  args: string[];
  environment?: Record<string, string>;
  workingDirectory?: string;
}

interface Service extends Command {
  /** Matches the line of standard output that announces readiness. */
  readyPattern: RegExp;
  logFile: string;
}

export interface Supervisor {
  /** Cleanups run in reverse order when the task ends or a signal arrives. */
  addCleanup(cleanup: () => unknown): void;
  /** Resolves when the command exits with code 0. */
  runCommand(command: Command): Promise<void>;
  /** Resolves when the service is ready. Its exit fails the whole task. */
  startService(service: Service): Promise<void>;
}

const INTERRUPTED_EXIT_CODE = 130;

const stopProcess = async (child: ChildProcess): Promise<void> => {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await once(child, 'exit');
  }
};

/** Runs `task`, then stops everything that it started and exits the process. */
export const runSupervised = (
  task: (supervisor: Supervisor) => Promise<void>,
): void => {
  const cleanups: (() => unknown)[] = [];
  let isShuttingDown = false;

  const shutDown = async (
    exitCode: number,
    message?: string,
  ): Promise<void> => {
    if (isShuttingDown) {
      return;
    }
    isShuttingDown = true;
    if (message) {
      console.error(message);
    }
    while (cleanups.length > 0) {
      await cleanups.pop()?.();
    }
    process.exit(exitCode);
  };

  const spawnCommand = (
    command: Command,
    output: 'inherit' | 'pipe',
  ): ChildProcess => {
    // Detached, so that Ctrl-C reaches each child once: on a second SIGINT the
    // Firebase CLI skips its data export and leaves the Java process running.
    const child = spawn(command.executable, command.args, {
      cwd: command.workingDirectory ?? PROJECT_ROOT,
      env: { ...process.env, ...command.environment },
      stdio: ['ignore', output, output],
      detached: true,
    });
    child.on('error', error => shutDown(1, error.message));
    cleanups.push(() => stopProcess(child));
    return child;
  };

  const supervisor: Supervisor = {
    addCleanup: cleanup => cleanups.push(cleanup),
    runCommand: async command => {
      const [exitCode] = await once(spawnCommand(command, 'inherit'), 'exit');
      if (exitCode !== 0) {
        throw new Error(
          `${command.executable} ${command.args.join(' ')} exited with code ${exitCode}.`,
        );
      }
    },
    startService: service =>
      new Promise(resolve => {
        const child = spawnCommand(service, 'pipe');
        const log = createWriteStream(service.logFile);
        child.stdout!.pipe(log, { end: false });
        child.stderr!.pipe(log, { end: false });
        createInterface(child.stdout!).on('line', line => {
          if (service.readyPattern.test(line)) {
            resolve();
          }
        });
        const logPath = path.relative(PROJECT_ROOT, service.logFile);
        child.on('exit', exitCode =>
          shutDown(
            1,
            `${service.executable} exited with code ${exitCode}. See ${logPath}.`,
          ),
        );
      }),
  };

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(INTERRUPTED_EXIT_CODE, 'Stopping…'));
  }
  task(supervisor).then(
    () => shutDown(0),
    (error: Error) => shutDown(1, error.message),
  );
};
