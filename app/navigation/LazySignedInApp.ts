/** Hermes loads bytecode on demand, so the phone bundle is not split. */
export { SignedInApp as LazySignedInApp } from './SignedInApp';
