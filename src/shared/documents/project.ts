/** `projects/{uuid}` */
export interface Project<Time = number> {
  userId: string;
  name: string;
  version: string;
  downloadedAt: Time;
  /** An HTTPS URL or an image data URL. */
  previewUrl: string;
}
