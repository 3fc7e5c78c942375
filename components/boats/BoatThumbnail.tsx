import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isBoatArchived} from '../../models/boats/fleet';
import type {Boat} from '../../models/records';
import {RADIUS} from '../../styles/metrics';
import {BoatCover} from '../photos/BoatCover';

export function BoatThumbnail({boat}: {boat: Boat}): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, isBoatArchived(boat) && styles.archived]}>
      <BoatCover boat={boat} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  archived: {opacity: 0.5},
});
