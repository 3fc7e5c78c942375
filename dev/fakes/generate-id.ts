import {v4 as createUuid} from 'uuid';

/** `getRandom` returns a number from 0 up to, but excluding, 1. */
export function generateIdFrom(getRandom: () => number): string {
  const random = new Uint8Array(16).map(() => Math.floor(getRandom() * 256));
  return createUuid({random});
}

export function generateId(): string {
  return generateIdFrom(Math.random);
}
