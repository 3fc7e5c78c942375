import {Image} from 'expo-image';
import moment from 'moment';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import Pdf from 'react-native-pdf';
import type {
  DateTimePickerProps,
  ImageViewProps,
  NativeViews,
  PdfViewProps,
} from '../native-views';

export const nativeViews: NativeViews = {DateTimePicker, ImageView, PdfView};

function DateTimePicker({
  isVisible,
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const showsIosCalendar = Platform.OS === 'ios' && mode === 'date';
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={value}
      display={showsIosCalendar ? 'inline' : undefined}
      is24Hour={uses24HourClock()}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      onConfirm={date => onConfirm(moment(date).startOf('minute').toDate())}
      onCancel={onCancel}
    />
  );
}

function ImageView({
  uri,
  contentFit,
  isZoomable,
  accessibilityLabel,
  onError,
  style,
}: ImageViewProps): ReactElement {
  return (
    <Image
      source={{uri}}
      recyclingKey={uri}
      // The source is a local file, so a disk cache would only duplicate it.
      cachePolicy="memory"
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      onError={onError}
      style={style}
    />
  );
}

function PdfView({
  uri,
  onPageChange,
  onError,
  style,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{uri}}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange?.(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={style}
    />
  );
}
