export { subscribeToReachability as subscribeToNetwork } from './reachability';
