import type { FileAccess } from './types';

/** Null on a phone: files are imported and exported in the browser. */
export const fileAccess: FileAccess | null = null;
