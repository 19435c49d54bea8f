import { z } from 'zod';

/** For all previews together, since a preview can be a whole image in a data URL. */
const MAX_SAVED_PREVIEW_LENGTH = 1_000_000;

export const savedProjectsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    version: z.string(),
    downloadedAt: z.number(),
    /** Null in the saved copy if the preview did not fit. */
    previewUrl: z.string().nullable(),
  }),
);

export type ListedProject = z.infer<typeof savedProjectsSchema>[number];

/** Keeps every project, and as many previews as fit, in the order of `projects`. */
export function limitSavedPreviews(projects: ListedProject[]): ListedProject[] {
  let remainingLength = MAX_SAVED_PREVIEW_LENGTH;
  return projects.map((project) => {
    const previewLength = project.previewUrl?.length ?? 0;
    if (previewLength > remainingLength) return { ...project, previewUrl: null };
    remainingLength -= previewLength;
    return project;
  });
}
