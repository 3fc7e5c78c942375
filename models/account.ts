import {v5 as createUuidV5} from 'uuid';
import type {AccountSettings} from './locale';
import type {ApiSchemas} from './records';

/** An account that has signed in on this device. */
export interface Account {
  email: string;
  userId: string;
  /** Incremented to restore from the backup into new storage, beside unreadable storage. */
  storageGeneration: number;
  /** The server's settings at sign-in, used while the account has none stored. */
  initialSettings: AccountSettings;
}

export function createAccount(
  user: ApiSchemas['User'],
  storageGeneration: number,
): Account {
  const {email, id, fuelUnit, lengthUnit, currency} = user;
  return {
    email,
    userId: id,
    storageGeneration,
    initialSettings: {fuelUnit, lengthUnit, currency},
  };
}

/** Names the account's database and file directory. It is safe in a file name. */
export function getStorageNamespace({
  email,
  storageGeneration,
}: Pick<Account, 'email' | 'storageGeneration'>): string {
  return `${createUuidV5(`mailto:${email}`, createUuidV5.URL)}-${storageGeneration}`;
}

/** Trims and lower-cases a typed address. Returns null for an evident typo; the server checks the rest. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  return /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email) ? email : null;
}
