export { android as currentSystem } from './android';
