export type SoundName = 'upAlert' | 'chime';

/**
 * `requestable`: not granted, and a request may show the system prompt. Android also reports it after a denial.
 * `blocked`: only the system or browser settings can grant it.
 */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked' | 'unsupported';

export interface NotificationContent {
  title: string;
  body: string;
  /** A notification replaces an earlier one with the same tag. */
  tag: string;
}

export interface FileAccess {
  saveFile(fileName: string, content: string | Blob): void;
  /** `accept` lists extensions or MIME types, such as `.csv`. Resolves to null when the user cancels. */
  pickFile(accept: string): Promise<File | null>;
  /** Returns a copy in memory. A browser refuses to upload a picked file that has since changed on disk. */
  copyFile(file: File): Promise<File>;
}

/** Stops what the function that returned it started. Suitable as the cleanup function of an effect. */
export type Cleanup = () => void;
