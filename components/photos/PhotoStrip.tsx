import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Photo} from '../../models/records';
import {selectCoverPhoto} from '../../store/photos/photo-selectors';
import {CARD_PADDING, MIN_TOUCH_SIZE, SPACING} from '../../styles/metrics';
import {useAppSelector} from '../common/app-hooks';
import {useUploadStatus} from '../files/file-hooks';
import {RetryUploadButton, UploadStatusLine} from '../files/UploadStatusLine';
import {PhotoThumbnail} from './PhotoThumbnail';

interface PhotoStripProps {
  boatId: string;
  photos: readonly Photo[];
}

export function PhotoStrip({boatId, photos}: PhotoStripProps): ReactElement {
  const {t} = useTranslation();
  const coverId = useAppSelector(state => selectCoverPhoto(state, boatId)?.id);
  const uploadStatus = useUploadStatus(photos);
  const scrollViewRef = useRef<ScrollView>(null);
  const previousCountRef = useRef(photos.length);

  function scrollToAddedPhoto(): void {
    if (photos.length > previousCountRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
    previousCountRef.current = photos.length;
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToAddedPhoto}
        contentContainerStyle={styles.thumbnails}>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            index={index}
            isCover={photo.id === coverId}
          />
        ))}
      </ScrollView>
      {uploadStatus.state !== 'done' && (
        <View style={styles.upload}>
          <View style={styles.uploadStatus}>
            <UploadStatusLine status={uploadStatus} />
          </View>
          <RetryUploadButton files={photos} name={t('photos.title')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnails: {gap: SPACING.sm, padding: CARD_PADDING},
  upload: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.md,
    paddingHorizontal: CARD_PADDING,
  },
  uploadStatus: {flex: 1},
});
