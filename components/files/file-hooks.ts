import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {
  combineUploadStatuses,
  type DownloadStatus,
  type UploadStatus,
} from '../../models/files/transfer-status';
import type {Attachment} from '../../models/records';
import {
  selectDownloadStatus,
  selectFilePath,
  selectOwnerAttachments,
} from '../../store/files/file-selectors';
import {downloadRequested} from '../../store/files/transfers-slice';
import {selectUploadStatus} from '../../store/files/upload-selectors';
import {useAppDispatch, useAppSelector, useServices} from '../common/app-hooks';

/** Returns null, and requests the download, while the file is not on the device. */
export function useFileUri(fileId: string | undefined): string | null {
  const {fileStorage} = useServices();
  const dispatch = useAppDispatch();
  const relativePath = useAppSelector(
    state => fileId && selectFilePath(state, fileId),
  );

  useEffect(() => {
    if (fileId && !relativePath) {
      dispatch(downloadRequested(fileId));
    }
  }, [dispatch, fileId, relativePath]);

  return relativePath ? fileStorage.resolveUri(relativePath) : null;
}

export function useDownloadStatus(fileId: string): DownloadStatus {
  return useAppSelector(
    state => selectDownloadStatus(state, fileId),
    shallowEqual,
  );
}

export function useUploadStatus(files: readonly {id: string}[]): UploadStatus {
  return useAppSelector(
    state =>
      combineUploadStatuses(files.map(({id}) => selectUploadStatus(state, id))),
    shallowEqual,
  );
}

export function useOwnerAttachments(ownerId: string): readonly Attachment[] {
  return useAppSelector(
    state => selectOwnerAttachments(state, ownerId),
    shallowEqual,
  );
}
