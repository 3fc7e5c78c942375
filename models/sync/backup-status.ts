import type {UploadRefusal} from '../local-file';
import type {ApiSchemas, RecordByType, RecordType} from '../records';

/** Why no sync can succeed at the moment. */
const BLOCKED_STATES = [
  'signedOut',
  'offline',
  'storageFailed',
  'unreachable',
] as const;

export type BlockedState = (typeof BLOCKED_STATES)[number];
export type BackupState =
  BlockedState | 'restoring' | 'refused' | 'waiting' | 'backedUp';

export function isBlockedState(state: BackupState): state is BlockedState {
  return BLOCKED_STATES.some(blockedState => blockedState === state);
}

/** A record, or the file of a record, that the server will not store. */
export type RefusedItem = {
  [Type in RecordType]: {
    type: Type;
    record: RecordByType[Type];
    reason: ApiSchemas['RejectionReason'] | UploadRefusal;
  };
}[RecordType];
