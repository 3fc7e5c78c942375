import {RootStack} from '../routes';
import {CsvImportScreen} from './CsvImportScreen';

export const csvImportModals = (
  <RootStack.Screen name="CsvImport" component={CsvImportScreen} />
);
