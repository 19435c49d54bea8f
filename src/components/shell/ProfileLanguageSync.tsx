import { useEffect } from 'react';

import { updateProfile } from '@/services/account/updateProfile';
import { useLanguage } from '@/stores/preferenceStore';
import { useProfileStore } from '@/stores/profileStore';
import { useIsOffline } from '@/stores/reachabilityStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Writes the app's language to the profile, from which the server takes that of its messages. */
export function ProfileLanguageSync() {
  const language = useLanguage();
  const userId = useSessionStore((state) => state.userId);
  const hasProfile = useProfileStore((state) => state.profile !== null);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (userId === null || !hasProfile || isOffline) return;
    // Not a dependency: two phones in different languages would overwrite each other without end.
    if (useProfileStore.getState().profile?.language === language) return;
    updateProfile(userId, { language }).catch((error: unknown) =>
      console.warn("Cannot update the profile's language", error),
    );
  }, [userId, hasProfile, isOffline, language]);

  return null;
}
