export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

/** Opens the system share sheet for `file`. */
export type ShareFile = (file: SharedFile) => Promise<void>;
