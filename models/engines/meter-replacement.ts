import type {Engine, Reminder} from '../records';
import {roundHours, type DatedReading} from './engine-hours';
import {convertToLifetimeHours, convertToMeterHours} from './hour-meter';
import type {MeterReplacementFields} from './reading-forms';

/** Readings of the replacement's own date can come from either meter, and are never converted. */
export interface MeterChange {
  engine: Engine;
  /** Readings whose lifetime hours change, because their meter value stays. */
  convertedReadings: DatedReading[];
}

function convertReading(
  reading: DatedReading,
  previousEngine: Engine,
  nextEngine: Engine,
): DatedReading {
  const meterHours = convertToMeterHours(
    reading.hours,
    previousEngine,
    reading.date,
  );
  return {
    ...reading,
    hours: convertToLifetimeHours(meterHours, nextEngine, reading.date),
  };
}

/** A replacement can be recorded late. Later readings below the old meter's last value came from the new meter. */
export function addMeterReplacement(
  engine: Engine,
  readings: readonly DatedReading[],
  {date, oldMeterHours, newMeterHours}: MeterReplacementFields,
): MeterChange {
  const lifetimeHours = convertToLifetimeHours(oldMeterHours, engine, date);
  const offsetHours = roundHours(lifetimeHours - newMeterHours);
  const nextEngine = {
    ...engine,
    meterReplacements: [...engine.meterReplacements, {date, offsetHours}],
  };
  return {
    engine: nextEngine,
    convertedReadings: readings
      .filter(reading => reading.date > date && reading.hours < lifetimeHours)
      .map(reading => convertReading(reading, engine, nextEngine)),
  };
}

export function removeLatestMeterReplacement(
  engine: Engine,
  readings: readonly DatedReading[],
): MeterChange {
  const replacement = engine.meterReplacements.at(-1);
  const nextEngine = {
    ...engine,
    meterReplacements: engine.meterReplacements.slice(0, -1),
  };
  return {
    engine: nextEngine,
    convertedReadings: readings
      .filter(reading => replacement && reading.date > replacement.date)
      .map(reading => convertReading(reading, engine, nextEngine)),
  };
}

/** Returns the reminders whose hours interval starts at a converted reading, with due hours that follow it. */
export function convertDueHours(
  reminders: readonly Reminder[],
  storedReadings: readonly DatedReading[],
  convertedReadings: readonly DatedReading[],
): Reminder[] {
  const storedHoursBySourceId = new Map(
    storedReadings.map(({sourceId, hours}) => [sourceId, hours]),
  );
  return reminders.flatMap(reminder => {
    const {engineId, dueHours, repeatHours} = reminder;
    if (dueHours === null || repeatHours === null) {
      return [];
    }
    const startHours = roundHours(dueHours - repeatHours);
    const startReading = convertedReadings.find(
      reading =>
        reading.engineId === engineId &&
        storedHoursBySourceId.get(reading.sourceId) === startHours,
    );
    return startReading
      ? {...reminder, dueHours: roundHours(startReading.hours + repeatHours)}
      : [];
  });
}
