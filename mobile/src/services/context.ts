import type { Repositories } from '../database/repositories';
import type { RecordChanges } from '../domain/records';
import type { Platform } from '../platform';
import type { SessionManager } from './account/sessionManager';
import type { ChangeEmitter } from './changeFeed';
import type { DeviceServices } from './device/createDeviceServices';
import type { LocalStore } from './localStore';
import type { Settings } from './types';

export interface WriteOptions {
  /**
   * Marks bookkeeping, such as a call's status or a contact's last call. It loses a conflict with
   * any edit that the user made on another device, even to a record that is new to this one.
   */
  isBookkeeping?: boolean;
}

/** What every use case is built on. */
export interface ServiceContext {
  platform: Platform;
  repositories: Repositories;
  getSettings(): Promise<Settings>;
  /**
   * Holds the write lock while `getChanges` reads, then saves its result in one transaction, with
   * a new `updatedAt` on each record. `getChanges` must not call `write` or wait for the network.
   */
  write(getChanges: () => Promise<RecordChanges>, options?: WriteOptions): Promise<void>;
}

/** Adds what only accounts, settings, sync and uploads need. */
export interface SessionContext extends ServiceContext {
  changes: ChangeEmitter;
  store: LocalStore;
  device: DeviceServices;
  session: SessionManager;
}
