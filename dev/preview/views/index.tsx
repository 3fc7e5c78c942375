import type {NativeViews} from '../../../services/native-views';
import type {FakeServices} from '../../fakes';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {BrowserImageView} from './BrowserImageView';
import {BrowserPdfView} from './BrowserPdfView';

export function createBrowserViews({
  fileStorage,
  locale,
}: FakeServices): NativeViews {
  return {
    DateTimePicker: props =>
      props.isVisible && (
        <BrowserDateTimePicker {...props} formatTag={locale.formatTag} />
      ),
    ImageView: props => (
      <BrowserImageView key={props.uri} {...props} fileStorage={fileStorage} />
    ),
    PdfView: props => (
      <BrowserPdfView key={props.uri} {...props} fileStorage={fileStorage} />
    ),
  };
}
