import type { Cleanup } from './types';

/** Null on a phone, which has no page to reload or close. */
export const warnBeforeUnload: (() => Cleanup) | null = null;
