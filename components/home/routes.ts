export type HomeStackRoutes = {
  Home: undefined;
  BoatList: undefined;
  BoatDetail: {boatId: string};
  Settings: undefined;
};
