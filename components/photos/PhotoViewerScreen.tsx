import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoDate} from '../../models/dates';
import type {Photo} from '../../models/records';
import {
  selectBoatPhotos,
  selectCoverPhoto,
} from '../../store/photos/photo-selectors';
import {deletePhoto, setCoverPhoto} from '../../store/photos/photo-thunks';
import {
  useAppDispatch,
  useAppSelector,
  useFormatters,
  useRecord,
} from '../common/app-hooks';
import {joinDetails} from '../common/join-details';
import {useConfirmation} from '../common/use-confirmation';
import {UploadStrip} from '../files/UploadStrip';
import {FileNotice} from '../files/viewer/FileNotice';
import {FilePager} from '../files/viewer/FilePager';
import {ShareAction} from '../files/viewer/ShareAction';
import {ViewerAction, ViewerScreen} from '../files/viewer/ViewerScreen';
import type {ModalScreenProps} from '../routes';

export function PhotoViewerScreen({
  navigation,
  route,
}: ModalScreenProps<'PhotoViewer'>): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const {boatId} = route.params;
  const title = useRecord('boat', boatId)?.name ?? t('photos.title');
  const photos = useAppSelector(state => selectBoatPhotos(state, boatId));
  const coverId = useAppSelector(state => selectCoverPhoto(state, boatId)?.id);
  const [photoId, setPhotoId] = useState<string | undefined>(
    route.params.photoId,
  );
  const photo = photos.find(({id}) => id === photoId) ?? photos[0];
  if (!photo) {
    return (
      <ViewerScreen title={title}>
        <FileNotice reason="deleted" />
      </ViewerScreen>
    );
  }
  const index = photos.indexOf(photo);
  const date = getIsoDate(photo.takenAt);
  const isCover = photo.id === coverId;

  async function confirmDeletion(deletedPhoto: Photo): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
    });
    if (!isConfirmed) {
      return;
    }
    const adjacentPhoto = photos[index + 1] ?? photos[index - 1];
    if (adjacentPhoto) {
      setPhotoId(adjacentPhoto.id);
    } else {
      navigation.goBack();
    }
    await dispatch(deletePhoto(deletedPhoto));
  }

  function getLabel(photoIndex: number): string {
    return t('photos.photoOf', {number: photoIndex + 1, total: photos.length});
  }

  return (
    <ViewerScreen
      title={title}
      subtitle={joinDetails(
        t('photos.addedOn', {date: formatDate(date)}),
        isCover && t('photos.cover'),
      )}
      actions={
        <>
          <ShareAction files={[photo]} title={`${title} ${date}`} />
          <ViewerAction
            icon={Star}
            label={t('photos.makeCover')}
            isDisabled={isCover}
            onPress={() => dispatch(setCoverPhoto(photo))}
          />
          <ViewerAction
            icon={Trash}
            label={t('common.delete')}
            onPress={() => confirmDeletion(photo)}
          />
        </>
      }>
      <UploadStrip files={[photo]} name={getLabel(index)} />
      <FilePager
        files={photos}
        getLabel={getLabel}
        index={index}
        onIndexChange={nextIndex => setPhotoId(photos[nextIndex]?.id)}
      />
    </ViewerScreen>
  );
}
