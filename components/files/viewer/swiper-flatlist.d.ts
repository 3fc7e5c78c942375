// The part of react-native-swiper-flatlist that the app uses. See `paths` in tsconfig.json.
import type {ReactElement, RefAttributes} from 'react';
import type {FlatListProps} from 'react-native';

export interface SwiperFlatList {
  scrollToIndex(options: {index: number; animated?: boolean}): void;
}

interface SwiperFlatListProps<Item>
  extends FlatListProps<Item>, RefAttributes<SwiperFlatList> {
  index?: number;
  disableGesture?: boolean;
}

export function SwiperFlatList<Item>(
  props: SwiperFlatListProps<Item>,
): ReactElement;
