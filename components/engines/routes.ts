import type {DatedReading} from '../../models/engines/engine-hours';

export type EngineModalRoutes = {
  EngineEdit: {boatId: string; engineId?: string};
  UpdateHours: {boatId: string} | {engineIds: string[]};
  EngineReadings: {engineId: string};
  /** Corrects a reading from "Update hours", or the hours with which the engine was added. */
  ReadingEdit: {boatId: string; reading: DatedReading};
  MeterReplacement: {boatId: string; engineId: string};
};
