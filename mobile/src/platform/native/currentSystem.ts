// Metro resolves currentSystem.android.ts on Android, so the iOS bundle holds no Android module.
export { ios as currentSystem } from './ios';
