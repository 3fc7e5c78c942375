export type EngineModalRoutes = {
  EngineEdit: {boatId: string; engineId?: string};
  UpdateHours: {boatId: string};
};
