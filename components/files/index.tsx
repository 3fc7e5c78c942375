import {RootStack} from '../routes';
import {AttachmentViewerScreen} from './AttachmentViewerScreen';

export const fileModals = (
  <RootStack.Screen
    name="AttachmentViewer"
    component={AttachmentViewerScreen}
  />
);
