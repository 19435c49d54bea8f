import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa, type ExecaMethod, type Options, type ResultPromise } from 'execa';
import pRetry from 'p-retry';

import { LOOPBACK_HOST } from '../../../dev/config';
import { createRfbClient } from '../../../modules/rfb';
import { openNodeTcp } from '../../support/openNodeTcp';
import { findFreePort } from './findFreePort';

const DEFAULT_OPTIONS = {
  width: 800,
  height: 480,
  depth: 24,
  desktopName: 'Interop panel',
  password: 'operate1',
  viewPassword: 'watch123',
};
const STARTUP_RETRY = { retries: 300, factor: 1, minTimeout: 100 };
/** TightVNC exits without the `fixed` font, which Debian's xfonts-base installs here. */
const FONT_DIRECTORY = '/usr/share/fonts/X11/misc';

type VncServerOptions = typeof DEFAULT_OPTIONS;

export interface VncServer extends VncServerOptions {
  host: string;
  port: number;
  display: string;
  run: ExecaMethod<Pick<Options, 'env'>>;
  spawn(command: string, args?: string[], options?: Options): ResultPromise;
  stop(): Promise<string>;
}

type Launch = VncServer & { passwordFile: string };

const LAUNCHERS = {
  async TigerVNC(launch: Launch) {
    launch.spawn('Xtigervnc', [
      ...(await prepareXvncArguments(launch)),
      '-SecurityTypes',
      'VncAuth',
    ]);
  },

  async TightVNC(launch: Launch) {
    launch.spawn('Xtightvnc', [...(await prepareXvncArguments(launch)), '-fp', FONT_DIRECTORY]);
  },

  async x11vnc({ spawn, run, display, port, passwordFile, ...options }: Launch) {
    const screen = `${options.width}x${options.height}x${options.depth}`;
    spawn('Xvfb', `${display} -screen 0 ${screen} -nolisten tcp -noreset`.split(' '));
    await pRetry(() => run('xdpyinfo'), STARTUP_RETRY);

    await writeFile(
      passwordFile,
      `${options.password}\n__BEGIN_VIEWONLY__\n${options.viewPassword}\n`,
    );
    spawn('x11vnc', [
      ...['-display', display, '-desktop', options.desktopName, '-passwdfile', passwordFile],
      ...`-rfbport ${port} -listen ${LOOPBACK_HOST} -no6 -noipv6 -rfbportv6 -1`.split(' '),
      ...['-forever', '-shared'],
    ]);
  },
};

export const VNC_SERVER_NAMES = Object.keys(LAUNCHERS);

/**
 * Starts one of `VNC_SERVER_NAMES` on a free loopback port, with an X display of its own. On that
 * display, `run` executes a program to its end and `spawn` starts one that lives until `stop`.
 */
export async function startVncServer(
  serverName: keyof typeof LAUNCHERS,
  overrides: Partial<VncServerOptions> = {},
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'panelhand-vnc-'));
  const port = await findFreePort();
  const display = `:${port}`;
  const subprocesses: ResultPromise[] = [];

  const server: VncServer = {
    ...DEFAULT_OPTIONS,
    ...overrides,
    host: LOOPBACK_HOST,
    port,
    display,
    run: execa({ env: { DISPLAY: display } }),
    spawn(command, args = [], options = {}) {
      const subprocess = server.run(command, args, { ...options, reject: false });
      subprocesses.unshift(subprocess);
      return subprocess;
    },
    /** Resolves to the log of every spawned program. */
    async stop() {
      const logs = [];
      for (const subprocess of subprocesses) {
        subprocess.kill();
        logs.push((await subprocess).message);
      }
      await rm(directory, { recursive: true });
      return logs.join('\n');
    },
  };

  try {
    await LAUNCHERS[serverName]({ ...server, passwordFile: path.join(directory, 'passwords') });
    await pRetry(() => checkConnection(server), STARTUP_RETRY);
  } catch (cause) {
    throw new Error(`${serverName} did not start:\n${await server.stop()}`, { cause });
  }
  return server;
}

async function prepareXvncArguments({ display, port, passwordFile, ...options }: Launch) {
  await execa('tigervncpasswd', ['-f'], {
    input: `${options.password}\n${options.viewPassword}\n`,
    stdout: { file: passwordFile },
    encoding: 'buffer',
  });
  return [
    ...`${display} -geometry ${options.width}x${options.height} -depth ${options.depth}`.split(' '),
    ...`-rfbport ${port} -interface ${LOOPBACK_HOST} -nolisten tcp`.split(' '),
    ...['-rfbauth', passwordFile, '-desktop', options.desktopName],
  ];
}

/** Authenticates, because TigerVNC locks an address out after five connections that do not. */
async function checkConnection({ host, port, password }: VncServer) {
  const client = createRfbClient(openNodeTcp);
  await client.connect({ host, port, password });
  client.close();
}
