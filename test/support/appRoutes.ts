import { globSync } from 'tinyglobby';

/** The path pattern of every screen, such as `/devices/[deviceId]`, and whether it is a visitor's. */
export const APP_ROUTES = globSync('**/[!_+]*.tsx', { cwd: 'src/app' })
  .sort()
  .map((file) => ({
    pattern: `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`,
    isVisitorRoute: file.startsWith('(visitor)'),
  }));

/** The query is for the screens that act on a selection of devices. */
export function resolveUrl(pattern, params) {
  const path = pattern.replace(/\[(\w+)]/g, (_match, name) => params[name]);
  return `${path}?deviceIds=${params.deviceId}`;
}
