import {RootStack} from '../routes';
import {DataExportScreen} from './DataExportScreen';
import {ServiceHistoryExportScreen} from './ServiceHistoryExportScreen';

export const dataExportModals = (
  <>
    <RootStack.Screen name="DataExport" component={DataExportScreen} />
    <RootStack.Screen
      name="ServiceHistoryExport"
      component={ServiceHistoryExportScreen}
    />
  </>
);
