import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildFileName, removeExtension} from '../../../models/files/file-name';
import type {ViewableFile} from '../../../models/files/file-record';
import {EXTENSION_BY_MIME_TYPE} from '../../../models/local-file';
import {useServices} from '../../common/app-hooks';
import {showToast} from '../../common/Toast';
import {useFileUri} from '../file-hooks';
import {ViewerAction} from './ViewerScreen';

interface ShareActionProps {
  file: ViewableFile | undefined;
  /** Becomes the file name that the recipient sees. */
  title: string;
}

/** Disabled until the file is on the device. */
export function ShareAction({file, title}: ShareActionProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const uri = useFileUri(file?.id);

  function shareFile(): void {
    if (!file || uri === null) {
      return;
    }
    const extension = EXTENSION_BY_MIME_TYPE[file.mime];
    const fileName = buildFileName(removeExtension(title), extension);
    sharing
      .shareFile({uri, fileName, mime: file.mime})
      .catch(() => showToast('error', t('files.shareFailed')));
  }

  return (
    <ViewerAction
      icon={Share}
      label={t('files.share')}
      isDisabled={uri === null}
      onPress={shareFile}
    />
  );
}
