import {useNavigation} from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isPdf} from '../../models/files/file-record';
import type {Document} from '../../models/records';
import {selectRenewalByDocumentId} from '../../store/documents/document-selectors';
import {deleteDocument} from '../../store/documents/document-thunks';
import {useAppDispatch, useAppSelector, useRecord} from '../common/app-hooks';
import {joinDetails} from '../common/join-details';
import {useConfirmation} from '../common/use-confirmation';
import {useOwnerAttachments} from '../files/file-hooks';
import {UploadStrip} from '../files/UploadStrip';
import {FileNotice} from '../files/viewer/FileNotice';
import {FilePager} from '../files/viewer/FilePager';
import {ShareAction} from '../files/viewer/ShareAction';
import {ViewerAction, ViewerScreen} from '../files/viewer/ViewerScreen';
import type {ModalScreenProps} from '../routes';
import {ExpiryBanner} from './ExpiryBanner';
import {useValidityText} from './use-validity-text';

export function DocumentViewerScreen({
  route,
}: ModalScreenProps<'DocumentViewer'>): ReactElement {
  const {t} = useTranslation();
  const document = useRecord('document', route.params.documentId);
  return document ? (
    <DocumentViewer key={document.id} document={document} />
  ) : (
    <ViewerScreen title={t('common.tabs.documents')}>
      <FileNotice reason="deleted" />
    </ViewerScreen>
  );
}

function DocumentViewer({document}: {document: Document}): ReactElement {
  const {t} = useTranslation();
  const {id, boatId, title, type} = document;
  const boat = useRecord('boat', boatId);
  const pages = useOwnerAttachments(id);
  const validityText = useValidityText(document);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, pages.length - 1);
  const labelKey = pages.some(isPdf) ? 'fileOf' : 'pageOf';

  return (
    <ViewerScreen
      title={title}
      subtitle={joinDetails(
        t(`documents.types.${type}`),
        validityText,
        boat?.name,
      )}
      actions={
        <>
          <ShareAction files={pages} title={title} />
          <DocumentActions document={document} />
        </>
      }>
      <ExpiryBanner document={document} />
      <UploadStrip files={pages} name={title} />
      {pages.length === 0 ? (
        <FileNotice reason="notUploaded" />
      ) : (
        <FilePager
          files={pages}
          getLabel={pageIndex =>
            t(`files.viewer.${labelKey}`, {
              number: pageIndex + 1,
              total: pages.length,
            })
          }
          index={index}
          onIndexChange={setSelectedIndex}
        />
      )}
    </ViewerScreen>
  );
}

function DocumentActions({document}: {document: Document}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const {id, title} = document;
  const isRenewed = useAppSelector(state =>
    selectRenewalByDocumentId(state).has(id),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('documents.deleteTitle', {title}),
      message: t('documents.deleteMessage'),
    });
    if (isConfirmed) {
      navigation.goBack();
      await dispatch(deleteDocument(document));
    }
  }

  return (
    <>
      <ViewerAction
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('DocumentEdit', {documentId: id})}
      />
      {!isRenewed && (
        <ViewerAction
          icon={CalendarSync}
          label={t('documents.renew')}
          onPress={() =>
            navigation.navigate('DocumentEdit', {previousDocumentId: id})
          }
        />
      )}
      <ViewerAction
        icon={Trash}
        label={t('common.delete')}
        onPress={confirmDeletion}
      />
    </>
  );
}
