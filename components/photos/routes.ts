export type PhotoModalRoutes = {
  PhotoViewer: {boatId: string; photoId: string};
};
