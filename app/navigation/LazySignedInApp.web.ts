import { lazy } from 'react';

/** Keeps navigation, gestures and every signed-in screen out of the first download. */
export const LazySignedInApp = lazy(async () => ({ default: (await import('./SignedInApp')).SignedInApp }));
