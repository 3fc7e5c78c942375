import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Photo} from '../../models/records';
import {selectCoverPhoto} from '../../store/photos/photo-selectors';
import {SPACING} from '../../styles/metrics';
import {useAppSelector} from '../common/app-hooks';
import {FileStrip} from '../files/FileStrip';
import {UploadStrip} from '../files/UploadStrip';
import {PhotoThumbnail} from './PhotoThumbnail';

interface PhotoStripProps {
  boatId: string;
  photos: readonly Photo[];
}

export function PhotoStrip({boatId, photos}: PhotoStripProps): ReactElement {
  const {t} = useTranslation();
  const coverId = useAppSelector(state => selectCoverPhoto(state, boatId)?.id);
  return (
    <>
      <FileStrip>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            index={index}
            isCover={photo.id === coverId}
          />
        ))}
      </FileStrip>
      <UploadStrip
        files={photos}
        name={t('photos.title')}
        style={styles.upload}
      />
    </>
  );
}

const styles = StyleSheet.create({
  upload: {marginTop: -SPACING.md},
});
