import { PORTS } from '../config';
import { startProcess } from '../stack/startProcess';

export function startMetro(args: string[], env?: Record<string, string>): Promise<void> {
  return startProcess('expo', ['start', ...args, `--port=${PORTS.app}`], {
    env,
    readyPattern: /Waiting on/,
    routinePattern: /Logs for your project|[░▓]|Bundled \d+ms/,
  });
}
