import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {BoatModalRoutes} from './boats/routes';
import type {CsvImportModalRoutes} from './csv-import/routes';
import type {DataExportModalRoutes} from './data-export/routes';
import type {
  DocumentModalRoutes,
  DocumentsStackRoutes,
} from './documents/routes';
import type {EngineModalRoutes} from './engines/routes';
import type {ExpenseModalRoutes, ExpensesStackRoutes} from './expenses/routes';
import type {FileModalRoutes} from './files/routes';
import type {HomeStackRoutes} from './home/routes';
import type {
  MaintenanceModalRoutes,
  MaintenanceStackRoutes,
} from './maintenance/routes';
import type {PhotoModalRoutes} from './photos/routes';
import type {SyncModalRoutes} from './sync/routes';
import type {TemplateModalRoutes} from './templates/routes';
import type {TripModalRoutes, TripsStackRoutes} from './trips/routes';

export type TabRoutes = {
  HomeTab: NavigatorScreenParams<HomeStackRoutes> | undefined;
  MaintenanceTab: NavigatorScreenParams<MaintenanceStackRoutes> | undefined;
  DocumentsTab: NavigatorScreenParams<DocumentsStackRoutes> | undefined;
  TripsTab: NavigatorScreenParams<TripsStackRoutes> | undefined;
  ExpensesTab: NavigatorScreenParams<ExpensesStackRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & BoatModalRoutes &
  EngineModalRoutes &
  PhotoModalRoutes &
  MaintenanceModalRoutes &
  TemplateModalRoutes &
  DocumentModalRoutes &
  FileModalRoutes &
  TripModalRoutes &
  ExpenseModalRoutes &
  SyncModalRoutes &
  CsvImportModalRoutes &
  DataExportModalRoutes;

export type ModalScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

/** The props of a screen in a tab's stack. It can also open other tabs and modals. */
export type StackScreenProps<
  Routes extends ParamListBase,
  Name extends keyof Routes & string,
> = CompositeScreenProps<
  NativeStackScreenProps<Routes, Name>,
  NativeStackScreenProps<TabRoutes & RootRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** Screens draw their own header, which holds the boat switcher. */
export const SCREEN_OPTIONS = {headerShown: false};
