import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SharedFile} from '../../services/share-service';
import {useServices} from '../common/app-hooks';
import {showToast} from '../common/Toast';

interface Sharing {
  isSharing: boolean;
  /** Ignores a call while `isSharing`. Never rejects: a failure shows a toast. */
  shareFiles: (files: readonly SharedFile[]) => Promise<void>;
}

export function useSharing(): Sharing {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFiles(files: readonly SharedFile[]): Promise<void> {
    if (isSharing) {
      return;
    }
    setIsSharing(true);
    await sharing
      .shareFiles(files)
      .catch(() => showToast('error', t('files.shareFailed')));
    setIsSharing(false);
  }

  return {isSharing, shareFiles};
}
