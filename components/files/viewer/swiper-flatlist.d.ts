// react-native-swiper-flatlist publishes TypeScript source that does not compile
// with the types of React 19, so tsconfig.json maps it to this declaration.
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
