import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {countLinkedRecords} from '../../models/boats/boat-deletion';
import {isBoatArchived} from '../../models/boats/fleet';
import type {Boat} from '../../models/records';
import {
  createBoatRecordQuery,
  deleteBoat,
  setBoatArchived,
} from '../../store/boats/boat-thunks';
import type {AppThunk} from '../../store/store-types';
import {useAppStore, useServices} from '../common/app-hooks';
import {showToast} from '../common/Toast';
import {formatDeletionWarning} from './boat-text';

interface BoatActions {
  archiveBoat(): Promise<void>;
  restoreBoat(): Promise<void>;
  /** Asks first, and leaves the screen when the boat is deleted. */
  requestDeletion(): Promise<void>;
}

export function useBoatActions(boat: Boat): BoatActions {
  const {id: boatId, name} = boat;
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const store = useAppStore();

  async function writeAndNotify(
    write: AppThunk<Promise<void>>,
    successMessage: string,
  ): Promise<void> {
    try {
      await store.dispatch(write);
      showToast('success', successMessage);
    } catch {
      showToast('error', t('common.storage.unstoredChanges'));
    }
  }

  function archiveBoat(): Promise<void> {
    return writeAndNotify(
      setBoatArchived(boatId, true),
      t('boats.archive.archived', {name}),
    );
  }

  function restoreBoat(): Promise<void> {
    return writeAndNotify(
      setBoatArchived(boatId, false),
      t('boats.archive.restored', {name}),
    );
  }

  async function requestDeletion(): Promise<void> {
    const counts = countLinkedRecords(
      createBoatRecordQuery(store.getState(), boatId),
    );
    const canArchive = !isBoatArchived(boat);
    const archiveAction = {
      id: 'archive',
      label: t('boats.deletion.archiveInstead'),
    };
    const deleteAction = {
      id: 'delete',
      label: t('common.delete'),
      isDestructive: true,
    };
    const actionId = await dialogs.showAlert({
      title: t('boats.deletion.title', {name}),
      message: formatDeletionWarning(counts, canArchive, t),
      actions: canArchive ? [archiveAction, deleteAction] : [deleteAction],
      cancelLabel: t('common.cancel'),
    });
    if (actionId === archiveAction.id) {
      await archiveBoat();
    } else if (actionId === deleteAction.id) {
      navigation.goBack();
      await writeAndNotify(
        deleteBoat(boatId),
        t('boats.deletion.deleted', {name}),
      );
    }
  }

  return {archiveBoat, restoreBoat, requestDeletion};
}
