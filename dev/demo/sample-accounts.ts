import type {IsoDate} from '../../models/dates';
import {AccountBuilder} from './account-builder';
import {addGeneratedFleet} from './accounts/generated-fleet';
import {addKittiwake} from './accounts/kittiwake';
import {addLongTextRecords} from './accounts/long-text';
import {addSeaLark} from './accounts/sea-lark';

export const SAMPLE_ACCOUNT_NAMES = [
  'demo',
  'empty',
  'fleet',
  'long',
  'large',
] as const;

export type SampleAccountName = (typeof SAMPLE_ACCOUNT_NAMES)[number];

export function getSampleEmail(accountName: SampleAccountName): string {
  return `${accountName}@hullkeep.test`;
}

export function isSampleEmail(email: string): boolean {
  return SAMPLE_ACCOUNT_NAMES.map(getSampleEmail).includes(email);
}

export function buildSampleAccount(
  accountName: SampleAccountName,
  today: IsoDate,
): AccountBuilder {
  const builder = new AccountBuilder(today);
  switch (accountName) {
    case 'demo':
      addSeaLark(builder);
      addKittiwake(builder);
      break;
    case 'fleet':
      addGeneratedFleet(builder, 2_000);
      break;
    case 'large':
      addGeneratedFleet(builder, 20_000);
      break;
    case 'long':
      addLongTextRecords(builder);
      break;
    case 'empty':
      break;
  }
  return builder;
}
