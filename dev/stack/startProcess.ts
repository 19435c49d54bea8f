import { stripVTControlCharacters } from 'node:util';

import { execa, type Options } from 'execa';

import { OFFLINE_ENV } from '../config';
import { onShutdown, SetupError, shutDown } from './lifecycle';

const RECENT_LINE_COUNT = 20;

interface ProcessOptions extends Pick<Options, 'cwd' | 'env'> {
  /** Matches the output line with which the process announces that it is ready. */
  readyPattern: RegExp;
  /** Matches the routine lines. All others are printed once the process is ready. */
  routinePattern: RegExp;
}

/** Starts a process that runs until shutdown, and resolves when it is ready. */
export function startProcess(command: string, args: string[], options: ProcessOptions) {
  const child = execa(command, args, {
    cwd: options.cwd,
    env: { ...OFFLINE_ENV, ...options.env },
    preferLocal: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    // Keeps Ctrl-C from the child: after a second SIGINT, the Firebase CLI leaves Java running.
    detached: true,
  });
  const recentLines: string[] = [];

  onShutdown(async () => {
    child.kill('SIGINT');
    await child;
  });
  void child.then(() => shutDown(new SetupError(`${command} exited:\n${recentLines.join('\n')}`)));

  async function readOutput(onReady: () => void): Promise<void> {
    let isReady = false;
    for await (const coloredLine of child.iterable({ from: 'all' })) {
      const line = stripVTControlCharacters(coloredLine);
      if (recentLines.push(line) > RECENT_LINE_COUNT) recentLines.shift();
      if (isReady && line.trim() && !options.routinePattern.test(line)) console.log(line);
      isReady ||= options.readyPattern.test(line);
      if (isReady) onReady();
    }
  }
  return new Promise<void>((resolve, reject) => readOutput(resolve).catch(reject));
}
