import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BoatIllustration} from '../../assets/BoatIllustration';
import type {Boat} from '../../models/records';
import {selectCoverPhoto} from '../../store/photos/photo-selectors';
import {useAppSelector, useServices} from '../common/app-hooks';
import {useFileUri} from '../files/file-hooks';

/** Fills its parent with the cover photo. The illustration shows until one has loaded. */
export function BoatCover({boat}: {boat: Boat}): ReactElement {
  const {views} = useServices();
  const photoId = useAppSelector(state => selectCoverPhoto(state, boat.id)?.id);
  const uri = useFileUri(photoId);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BoatIllustration />
      {uri !== null && (
        <views.ImageView
          uri={uri}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
