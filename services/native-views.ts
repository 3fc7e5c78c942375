import type {ComponentType} from 'react';
import type {ImageStyle, StyleProp, ViewStyle} from 'react-native';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'datetime';
  /** Keep the reference stable while the picker is visible. */
  value: Date;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface ImageViewProps {
  /** The URI of a local file. */
  uri: string;
  contentFit: 'contain' | 'cover';
  /** Decodes the image at its own resolution instead of the view's. */
  isZoomable?: boolean;
  /** Omitted for a decorative image. */
  accessibilityLabel?: string;
  onError?: () => void;
  style?: StyleProp<ImageStyle>;
}

export interface PdfViewProps {
  /** The URI of a local file. */
  uri: string;
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  ImageView: ComponentType<ImageViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
