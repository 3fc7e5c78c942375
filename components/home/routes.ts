import type {StackScreenProps} from '../routes';

export type HomeStackRoutes = {
  Home: undefined;
  BoatList: undefined;
  BoatDetail: {boatId: string};
  Settings: undefined;
};

export type HomeNavigation = StackScreenProps<
  HomeStackRoutes,
  keyof HomeStackRoutes
>['navigation'];
