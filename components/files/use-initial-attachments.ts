import {useState} from 'react';
import {
  createAttachmentsValue,
  type AttachmentsValue,
} from '../../models/files/attachments';
import {selectOwnerAttachments} from '../../store/files/file-selectors';
import {useAppStore} from '../common/app-hooks';

/** The form value of the attachments that `ownerId` had when the form opened. */
export function useInitialAttachments(ownerId: string): AttachmentsValue {
  const store = useAppStore();
  const [value] = useState(() =>
    createAttachmentsValue(selectOwnerAttachments(store.getState(), ownerId)),
  );
  return value;
}
