import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectFileRecord} from '../../store/files/file-selectors';
import {selectDraftFile} from '../../store/files/transfers-slice';
import {useAppSelector} from '../common/app-hooks';
import type {ModalScreenProps} from '../routes';
import {FileNotice} from './viewer/FileNotice';
import {FilePager} from './viewer/FilePager';
import {ShareAction} from './viewer/ShareAction';
import {ViewerScreen} from './viewer/ViewerScreen';

export function AttachmentViewerScreen({
  route,
}: ModalScreenProps<'AttachmentViewer'>): ReactElement {
  const {t} = useTranslation();
  const {attachmentId, title = t('files.receipts.title')} = route.params;
  const file = useAppSelector(
    state =>
      selectFileRecord(state, attachmentId) ??
      selectDraftFile(state, attachmentId),
  );
  return (
    <ViewerScreen
      title={title}
      actions={file && <ShareAction files={[file]} title={title} />}>
      {file ? (
        <FilePager files={[file]} getLabel={() => title} />
      ) : (
        <FileNotice reason="deleted" />
      )}
    </ViewerScreen>
  );
}
