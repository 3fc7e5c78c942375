import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {buildSharedFileName} from '../../../models/files/file-name';
import type {ViewableFile} from '../../../models/files/file-record';
import {selectFilePath} from '../../../store/files/file-selectors';
import {useAppSelector, useServices} from '../../common/app-hooks';
import {useSharing} from '../use-sharing';
import {ViewerAction} from './ViewerScreen';

interface ShareActionProps {
  files: readonly ViewableFile[];
  /** Becomes the file name that the recipient sees. Several files are numbered. */
  title: string;
}

/** Disabled until every file is on the device, so that no document is sent without a page. */
export function ShareAction({files, title}: ShareActionProps): ReactElement {
  const {t} = useTranslation();
  const {fileStorage} = useServices();
  const {shareFiles} = useSharing();
  const relativePaths = useAppSelector(
    state => files.map(({id}) => selectFilePath(state, id)),
    shallowEqual,
  );
  const sharedFiles = files.flatMap(({mime}, index) => {
    const relativePath = relativePaths[index];
    if (!relativePath) {
      return [];
    }
    const pageNumber = files.length > 1 ? index + 1 : null;
    return {
      uri: fileStorage.resolveUri(relativePath),
      fileName: buildSharedFileName(title, mime, pageNumber),
      mime,
    };
  });

  return (
    <ViewerAction
      icon={Share}
      label={t('files.share')}
      isDisabled={files.length === 0 || sharedFiles.length < files.length}
      onPress={() => shareFiles(sharedFiles)}
    />
  );
}
