import {RootStack} from '../routes';
import {PhotoViewerScreen} from './PhotoViewerScreen';

export const photoModals = (
  <RootStack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
);
