import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {IsoDate} from '../../models/dates';
import {parseDecimalInput} from '../../models/decimal-input';
import {
  findHighestReading,
  findPreviousReading,
  type DatedReading,
} from '../../models/engines/engine-hours';
import {formatHours} from '../../models/engines/engine-text';
import {
  convertFieldToLifetimeHours,
  convertToMeterHours,
  getMeterOffset,
} from '../../models/engines/hour-meter';
import type {Engine} from '../../models/records';
import {selectToday} from '../../store/device/device-slice';
import {selectEngineReadings} from '../../store/engines/engine-selectors';
import {useAppSelector, useFormatters, useServices} from '../common/app-hooks';
import type {FieldNotes} from '../common/form/FieldFrame';

export interface ReadingContext {
  engine: Engine;
  /** The date of the reading, which selects the meter. */
  date: IsoDate;
  /** The ID of the record that the form edits, whose stored reading is not compared with itself. */
  sourceId: string;
}

/** Returns the hint and the warning of an hours field that holds `text`. */
export function useHoursFieldNotes(
  text: string,
  {engine, date, sourceId}: ReadingContext,
): FieldNotes {
  const {t} = useTranslation();
  const {locale} = useServices();
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const readings = useAppSelector(state =>
    selectEngineReadings(state, engine.id),
  );
  const {storedReading, highestReading, previousReading} = useMemo(() => {
    const ownReading = readings.find(reading => reading.sourceId === sourceId);
    const otherReadings = readings.filter(reading => reading !== ownReading);
    return {
      storedReading: ownReading,
      highestReading: findHighestReading(otherReadings),
      previousReading: findPreviousReading(
        otherReadings,
        date,
        ownReading?.hours,
      ),
    };
  }, [readings, sourceId, date]);
  const meterHours = parseDecimalInput(text, locale.formatTag);
  const lifetimeHours =
    meterHours === null
      ? null
      : convertFieldToLifetimeHours(meterHours, engine, date, storedReading);

  function formatReading({hours}: DatedReading): string {
    return formatHours(convertToMeterHours(hours, engine, date), t, formatters);
  }

  function getWarning(): string | null {
    const isEdited =
      lifetimeHours !== null && lifetimeHours !== storedReading?.hours;
    return isEdited && highestReading && lifetimeHours < highestReading.hours
      ? t('engines.hoursField.lowerThanRecorded', {
          hours: formatReading(highestReading),
        })
      : null;
  }

  function getMeterHint(): string | null {
    if (getMeterOffset(engine, date) === 0) {
      return null;
    }
    return lifetimeHours === null
      ? t('engines.hoursField.useNewMeter')
      : t('engines.hoursField.lifetimeTotal', {
          hours: formatHours(lifetimeHours, t, formatters),
        });
  }

  const previousReadingHint =
    previousReading &&
    t('engines.hoursField.previousReading', {
      hours: formatReading(previousReading),
      date: formatters.formatShortDate(previousReading.date, today),
    });
  return {
    warning: getWarning(),
    hint: [previousReadingHint, getMeterHint()].filter(Boolean).join('\n'),
  };
}
