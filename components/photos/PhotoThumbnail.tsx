import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Star from 'lucide-react-native/icons/star';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Photo} from '../../models/records';
import {RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {Icon} from '../common/Icon';
import {joinDetails} from '../common/join-details';
import {Touchable} from '../common/Touchable';
import {useUploadStatus} from '../files/file-hooks';
import {FileThumbnail} from '../files/FileThumbnail';

interface PhotoThumbnailProps {
  photo: Photo;
  index: number;
  isCover: boolean;
}

export const PhotoThumbnail = memo(function ({
  photo,
  index,
  isCover,
}: PhotoThumbnailProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {state: uploadState} = useUploadStatus([photo]);
  const hasFailed = uploadState === 'failed';
  return (
    <Touchable
      aria-label={joinDetails(
        t('photos.numbered', {number: index + 1}),
        isCover && t('photos.cover'),
        uploadState !== 'done' && t(`files.upload.${uploadState}`),
      )}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          boatId: photo.boatId,
          photoId: photo.id,
        })
      }>
      <FileThumbnail file={photo} style={styles.image} />
      <View style={styles.markers}>
        {isCover && (
          <View style={styles.marker}>
            <Icon icon={Star} size={14} />
          </View>
        )}
        {uploadState !== 'done' && (
          <View style={styles.marker}>
            <Icon
              icon={hasFailed ? CloudOff : CloudUpload}
              color={hasFailed ? 'error' : 'textMuted'}
              size={14}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  image: {width: 92, height: 92},
  markers: {
    position: 'absolute',
    top: 6,
    left: 6,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  marker: {
    padding: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
