export type BoatModalRoutes = {
  BoatEdit: {boatId?: string};
};
