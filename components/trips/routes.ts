export type TripsStackRoutes = {
  Trips: undefined;
};

export type TripModalRoutes = {
  TripEdit: {tripId?: string};
};
