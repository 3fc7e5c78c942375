import {buildFileName} from '../../files/file-name';

const CONTROL_CHARACTERS = /\p{Cc}/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns `stem + suffix`, with " (2)", " (3)" and so on between them when that name is taken. */
export type NameAllocator = (stem: string, suffix?: string) => string;

/** Compares as phone and desktop file systems do: ignoring case and Unicode composition. */
export function createNameAllocator(): NameAllocator {
  const usedKeys = new Set<string>();
  const lastNumberByKey = new Map<string, number>();
  return (stem, suffix = '') => {
    let name = stem + suffix;
    const requestedKey = getComparisonKey(name);
    let number = lastNumberByKey.get(requestedKey) ?? 1;
    while (usedKeys.has(getComparisonKey(name))) {
      number += 1;
      name = `${stem} (${number})${suffix}`;
    }
    lastNumberByKey.set(requestedKey, number);
    usedKeys.add(getComparisonKey(name));
    return name;
  };
}

function getComparisonKey(name: string): string {
  return name.normalize().toUpperCase();
}

/** Turns a user's text into a directory name or a file's stem that also unpacks on Windows. */
export function buildPathSegment(text: string): string {
  const segment = buildFileName(text.replace(CONTROL_CHARACTERS, ' '), '')
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return segment || '_';
}
