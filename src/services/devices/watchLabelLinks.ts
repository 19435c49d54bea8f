import * as Linking from 'expo-linking';

import { labelSchema, type Label } from '@/shared/validation/label';

/** Calls `onLabel` for each link to /add, including the one that started the app. */
export function watchLabelLinks(onLabel: (label: Label) => void): void {
  function handleUrl(url: string | null): void {
    if (!url) return;
    // In `panelhand://add`, the route takes the place of the host name.
    const { hostname, path, queryParams } = Linking.parse(url);
    const label = labelSchema.safeParse(queryParams).data;
    if (label && (path || hostname) === 'add') onLabel(label);
  }

  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  void Linking.getInitialURL().then(handleUrl);
}
