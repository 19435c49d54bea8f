import { LOOPBACK_HOST } from '../config';
import type { Panel } from '../panels/createPanel';
import type { ResolveRoute } from './createBridge';

/** Routes to the running `panels`, and to the real hosts in the comma-separated `hostList`. */
export function createRouteResolver(panels: Panel[], hostList = ''): ResolveRoute {
  const allowedHosts = new Set(hostList.toLowerCase().match(/[^\s,]+/g));

  return ({ host, port }) => {
    if (allowedHosts.has(host)) return { host, port };
    const panel = panels.find((candidate) => candidate.host === host && candidate.port === port);
    const boundPort = panel?.getBoundPort();
    return boundPort === undefined ? undefined : { host: LOOPBACK_HOST, port: boundPort };
  };
}
