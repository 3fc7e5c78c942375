import {fireEvent, render, screen} from '@testing-library/react-native';
import {nativeViews} from './native-views';

jest.mock('expo-image', () => ({Image: 'ExpoImage'}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');
jest.mock('react-native-pdf', () => 'Pdf');

const {DateTimePicker, ImageView, PdfView} = nativeViews;

it('confirms a time without its seconds', () => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode="datetime" onConfirm={onConfirm} />);

  fireEvent(screen.root, 'confirm', new Date(2027, 5, 14, 9, 30, 45, 500));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 5, 14, 9, 30));
});

it('hides an image without a label from screen readers', () => {
  render(<ImageView uri="file:///a.jpg" contentFit="cover" />);

  expect(screen.root).toHaveProp('accessible', false);
});

it('decodes a zoomable image at full resolution', () => {
  render(<ImageView uri="file:///a.jpg" contentFit="contain" isZoomable />);

  expect(screen.root).toHaveProp('allowDownscaling', false);
});

it('reports the first page when a PDF has loaded', () => {
  const onPageChange = jest.fn();
  render(<PdfView uri="file:///a.pdf" onPageChange={onPageChange} />);

  fireEvent(screen.root, 'loadComplete', 12);

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});
