import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import type { ListedProject } from '@/services/projects/savedProjects';
import { watchProjects } from '@/services/projects/watchProjects';

import { createUserStore } from './createUserStore';

interface ProjectState {
  /** Null until the saved copy or the server's first result arrives. */
  projects: ListedProject[] | null;
  startListener: () => void;
}

export const [useProjectStore, subscribeToProjects] = createUserStore<ProjectState>(
  { projects: null, startListener: noop },
  (userId, setState) => {
    let unsubscribe: (() => void) | undefined;
    function startListener(): void {
      unsubscribe ??= watchProjects(userId, (projects) => setState({ projects }));
    }
    setState({ startListener });
    return () => unsubscribe?.();
  },
);

/** Projects can embed their previews, so they are not downloaded until a screen shows them. */
export function useProjects(): ListedProject[] | null {
  const startListener = useProjectStore((state) => state.startListener);
  useEffect(() => startListener(), [startListener]);
  return useProjectStore((state) => state.projects);
}
