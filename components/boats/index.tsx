import {RootStack} from '../routes';
import {BoatEditScreen} from './BoatEditScreen';

export const boatModals = (
  <RootStack.Screen name="BoatEdit" component={BoatEditScreen} />
);
