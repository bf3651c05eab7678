import type { User } from './records';

/** Edits to the User record that the server has not received. */
export interface PendingUserChanges {
  values: Partial<Pick<User, 'textScale' | 'defaultReminderMin' | 'pushToken'>>;
  /**
   * Whether each number was excluded (true) or included again (false). They are applied to the
   * server's latest list, so that one device cannot drop a number that another device excluded.
   */
  exclusions: Record<string, boolean>;
}

export const NO_PENDING_CHANGES: PendingUserChanges = { values: {}, exclusions: {} };

/** The account whose data this device holds. */
export interface LocalAccount {
  /** As the server last returned it. */
  serverUser: User;
  pendingChanges: PendingUserChanges;
  /** This device's push token. The User record holds that of the last device to register. */
  pushToken: string | null;
  syncCursor: number | null;
  /** The server's time minus this device's. */
  clockOffsetMs: number;
  isRestored: boolean;
  needsSetup: boolean;
}

export function getCurrentUser({ serverUser, pendingChanges }: LocalAccount): User {
  const { values, exclusions } = pendingChanges;
  const numbers = new Set([...serverUser.excludedNumbers, ...Object.keys(exclusions)]);
  const excludedNumbers = [...numbers].filter((number) => exclusions[number] !== false);
  return { ...serverUser, ...values, excludedNumbers };
}

export function countPendingChanges({ values, exclusions }: PendingUserChanges): number {
  return Object.keys(values).length + Object.keys(exclusions).length;
}

export function addPendingChanges(
  account: LocalAccount,
  { values, exclusions }: Partial<PendingUserChanges>,
): LocalAccount {
  const pendingChanges = {
    values: { ...account.pendingChanges.values, ...values },
    exclusions: { ...account.pendingChanges.exclusions, ...exclusions },
  };
  return { ...account, pendingChanges };
}

function omitEqualEntries<Entries extends object>(entries: Entries, others: Entries): Entries {
  return Object.fromEntries(
    Object.entries(entries).filter(([key, value]) => others[key as keyof Entries] !== value),
  ) as Entries;
}

/** Returns the changes that were made after `pushed` was read. */
export function removePushedChanges(
  pending: PendingUserChanges,
  pushed: PendingUserChanges,
): PendingUserChanges {
  return {
    values: omitEqualEntries(pending.values, pushed.values),
    exclusions: omitEqualEntries(pending.exclusions, pushed.exclusions),
  };
}
