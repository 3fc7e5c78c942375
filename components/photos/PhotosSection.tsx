import Camera from 'lucide-react-native/icons/camera';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DraftFile} from '../../models/files/file-record';
import {MAX_PHOTO_COUNT, MAX_PHOTO_EDGE_PX} from '../../models/photos/photos';
import {selectBoatPhotos} from '../../store/photos/photo-selectors';
import {addPhoto} from '../../store/photos/photo-thunks';
import {useAppDispatch, useAppSelector} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Section} from '../common/Headings';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {showToast} from '../common/Toast';
import {ImportErrorBanner} from '../files/ImportErrorBanner';
import {ImportingRow} from '../files/ImportingRow';
import {useFileImport, useSourceChoice} from '../files/use-file-import';
import {PhotoStrip} from './PhotoStrip';

export function PhotosSection({boatId}: {boatId: string}): ReactElement {
  const {t} = useTranslation();
  const photos = useAppSelector(state => selectBoatPhotos(state, boatId));
  return (
    <Section
      title={t('photos.title')}
      trailing={
        <AppText variant="caption" color="textMuted">
          {t('photos.countOf', {number: photos.length, total: MAX_PHOTO_COUNT})}
        </AppText>
      }>
      <Card>
        {photos.length > 0 && <PhotoStrip boatId={boatId} photos={photos} />}
        <AddPhotoRow boatId={boatId} photoCount={photos.length} />
      </Card>
    </Section>
  );
}

interface AddPhotoRowProps {
  boatId: string;
  photoCount: number;
}

function AddPhotoRow({boatId, photoCount}: AddPhotoRowProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isImporting, setIsImporting] = useState(false);
  const chooseSource = useSourceChoice(t('photos.add'), ['camera', 'library']);
  const {lastResult, importFiles} = useFileImport({
    maxEdgePx: MAX_PHOTO_EDGE_PX,
    acceptsPdf: false,
    maxCount: MAX_PHOTO_COUNT - photoCount,
    onFileImported: savePhoto,
    onImportingChange: setIsImporting,
  });
  const isAtLimit = photoCount >= MAX_PHOTO_COUNT;
  const limitMessage = t('photos.limitReached', {limit: MAX_PHOTO_COUNT});
  const hint = photoCount === 0 ? t('photos.firstIsCover') : null;

  async function savePhoto(file: DraftFile): Promise<void> {
    // Some Android pickers ignore the selection limit.
    if (!(await dispatch(addPhoto(boatId, file)))) {
      showToast('error', limitMessage);
    }
  }

  async function addPhotos(): Promise<void> {
    const source = await chooseSource();
    if (source) {
      await importFiles(source);
    }
  }

  return (
    <>
      {isImporting ? (
        <ImportingRow />
      ) : (
        <Row
          leading={
            <IconTile icon={Camera} tone={isAtLimit ? 'neutral' : 'accent'} />
          }
          title={t('photos.add')}
          titleColor={isAtLimit ? 'textMuted' : 'accent'}
          subtitle={isAtLimit ? limitMessage : hint}
          onPress={isAtLimit ? undefined : addPhotos}
        />
      )}
      <ImportErrorBanner result={lastResult} />
    </>
  );
}
