import moment from 'moment';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {Button, Image, TextInput, View} from 'react-native';
import type {
  DateTimePickerProps,
  ImageViewProps,
  NativeViews,
  PdfViewProps,
} from '../../services/native-views';
import {sniffMimeType} from './file-content';
import type {FakeFileStorage} from './file-storage';

const INPUT_FORMATS = {date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DD HH:mm'};

/** Views for Jest. Each file view calls `onError` unless its file has the right type. */
export function createFakeViews(fileStorage: FakeFileStorage): NativeViews {
  function readMimeType(uri: string): string | null {
    try {
      return sniffMimeType(fileStorage.readBytes(uri));
    } catch {
      return null;
    }
  }

  function ImageView(props: ImageViewProps): ReactNode {
    const {uri, accessibilityLabel, contentFit, onError, style} = props;
    const loadImage = useEffectEvent((imageUri: string) => {
      if (!readMimeType(imageUri)?.startsWith('image/')) {
        onError?.();
      }
    });
    useEffect(() => loadImage(uri), [uri]);
    return (
      <Image
        testID="image-view"
        role="img"
        accessible={accessibilityLabel !== undefined}
        accessibilityLabel={accessibilityLabel}
        source={{uri}}
        resizeMode={contentFit}
        style={style}
      />
    );
  }

  function PdfView(props: PdfViewProps): ReactNode {
    const {uri, onPageChange, onError, style} = props;
    const loadPdf = useEffectEvent((pdfUri: string) => {
      if (readMimeType(pdfUri) === 'application/pdf') {
        onPageChange?.(1, 1);
      } else {
        onError();
      }
    });
    useEffect(() => loadPdf(uri), [uri]);
    return (
      readMimeType(uri) === 'application/pdf' && (
        <View testID="pdf-view" aria-label="PDF document" style={style} />
      )
    );
  }

  return {DateTimePicker, ImageView, PdfView};
}

function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.isVisible && <DateTimeForm {...props} />;
}

function DateTimeForm(props: DateTimePickerProps): ReactNode {
  const {mode, value, confirmLabel, cancelLabel, onConfirm, onCancel} = props;
  const [text, setText] = useState(moment(value).format(INPUT_FORMATS[mode]));

  function confirmText(): void {
    const time = moment(text, Object.values(INPUT_FORMATS), true);
    if (!time.isValid()) {
      throw new Error(
        `Date picker text "${text}" is not ${INPUT_FORMATS[mode]}`,
      );
    }
    onConfirm(time.toDate());
  }

  return (
    <View testID="date-picker">
      <TextInput aria-label="Date picker" value={text} onChangeText={setText} />
      <Button
        testID="date-picker-confirm"
        title={confirmLabel}
        accessibilityLabel={confirmLabel}
        onPress={confirmText}
      />
      <Button
        testID="date-picker-cancel"
        title={cancelLabel}
        accessibilityLabel={cancelLabel}
        onPress={onCancel}
      />
    </View>
  );
}
