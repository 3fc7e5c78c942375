import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ListRenderItemInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {SwiperFlatList} from 'react-native-swiper-flatlist';
import type {ViewableFile} from '../../../models/files/file-record';
import {clampValue} from '../../../models/numbers';
import {downloadPrioritized} from '../../../store/files/transfers-slice';
import {DARK_COLORS} from '../../../styles/colors';
import {useAppDispatch} from '../../common/app-hooks';
import {joinDetails} from '../../common/join-details';
import {FilePage} from './FilePage';
import {PageIndicator} from './PageIndicator';

interface FilePagerProps {
  files: readonly ViewableFile[];
  /** Names the file at an index: "Page 2 of 3". */
  getLabel: (index: number) => string;
  index?: number;
  onIndexChange?: (index: number) => void;
}

/** Shows one file at a time. A PDF scrolls through its own pages. */
export function FilePager({
  files,
  getLabel,
  index = 0,
  onIndexChange,
}: FilePagerProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {width} = useWindowDimensions();
  const swiperRef = useRef<SwiperFlatList>(null);
  const [height, setHeight] = useState<number>();
  const [zoomedFileId, setZoomedFileId] = useState<string | null>(null);
  const [pdfLabels, setPdfLabels] = useState<Record<string, string>>({});
  const fileId = files[index]?.id;
  const positionText = joinDetails(
    files.length > 1 && getLabel(index),
    fileId && pdfLabels[fileId],
  );

  useEffect(() => {
    if (fileId) {
      dispatch(downloadPrioritized(fileId));
    }
  }, [dispatch, fileId]);

  function changeIndex(nextIndex: number): void {
    if (nextIndex !== index) {
      setZoomedFileId(null);
      onIndexChange?.(nextIndex);
    }
  }

  function scrollToIndex(nextIndex: number): void {
    changeIndex(nextIndex);
    swiperRef.current?.scrollToIndex({index: nextIndex, animated: false});
  }

  // The library's `onChangeIndex` lags by 200 ms, in which Delete would take the previous photo.
  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    changeIndex(clampValue(visibleIndex, 0, files.length - 1));
  }

  function renderPage({
    item: file,
    index: fileIndex,
  }: ListRenderItemInfo<ViewableFile>): ReactElement {
    return (
      <View aria-hidden={fileIndex !== index} style={{width, height}}>
        <FilePage
          file={file}
          label={getLabel(fileIndex)}
          frame={{width, height: height ?? 0}}
          isZoomed={file.id === zoomedFileId}
          onZoomedChange={isZoomed =>
            setZoomedFileId(isZoomed ? file.id : null)
          }
          onPdfPageChange={(number, total) =>
            setPdfLabels(labels => ({
              ...labels,
              [file.id]: t('files.viewer.pageOf', {number, total}),
            }))
          }
        />
      </View>
    );
  }

  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={styles.pager}>
      <SwiperFlatList
        // The list reads `index` only when it mounts, and either value moves the pages.
        key={`${width}/${files.length}`}
        ref={swiperRef}
        data={files}
        index={index}
        renderItem={renderPage}
        disableGesture={files.length === 1 || zoomedFileId === fileId}
        windowSize={3}
        tabIndex={0}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      />
      {positionText !== '' && (
        <PageIndicator
          text={positionText}
          index={index}
          fileCount={files.length}
          onIndexChange={scrollToIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Photos and paper stand out on a dark ground in both themes.
  pager: {flex: 1, backgroundColor: DARK_COLORS.background},
});
