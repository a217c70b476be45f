import type { Role } from 'react-native';

/** A phone activates every focused control with the space key already. */
export const getSpaceKeyProps: (role?: Role) => object | undefined = () => undefined;
