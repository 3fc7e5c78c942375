import type {TFunction} from 'i18next';
import type {IsoDate} from '../../models/dates';
import {formatHours, getEngineName} from '../../models/engines/engine-text';
import type {Formatters} from '../../models/formatters';
import type {EngineStatus} from '../../store/engines/engine-status-selectors';
import {formatReadingAge} from '../engines/reading-text';

const MAX_LISTED_ENGINE_COUNT = 3;

interface HoursSummary {
  lines: {figure: string; label?: string}[];
  caption: string;
}

interface HoursSummaryContext {
  /** False under "All boats" with several boats, where a figure needs its boat's name. */
  isOneBoatShown: boolean;
  today: IsoDate;
  t: TFunction;
  formatters: Formatters;
}

/** Lists each engine's hours while one short label identifies it, and counts the engines otherwise. */
export function formatHoursSummary(
  statuses: readonly EngineStatus[],
  {isOneBoatShown, today, t, formatters}: HoursSummaryContext,
): HoursSummary {
  const [oldestReadingDate] = statuses
    .map(({lastReadingDate}) => lastReadingDate)
    .sort();
  if (oldestReadingDate === undefined) {
    return {
      lines: [{figure: t('home.hours.noEngine')}],
      caption: t('home.hours.noEngineHint'),
    };
  }

  const engineCount = statuses.length;
  const boatCount = new Set(statuses.map(({boat}) => boat)).size;
  const hasShortLabels = isOneBoatShown || boatCount === engineCount;
  if (engineCount > MAX_LISTED_ENGINE_COUNT || !hasShortLabels) {
    return {
      lines: [{figure: t('home.hours.engineCount', {count: engineCount})}],
      caption: t('home.hours.boatCount', {count: boatCount}),
    };
  }

  function getLabel({boat, engine}: EngineStatus): string | undefined {
    if (!isOneBoatShown) {
      return boat.name;
    }
    return engineCount > 1 ? getEngineName(engine, t) : undefined;
  }

  return {
    lines: statuses.map(status => ({
      figure: formatHours(status.hours, t, formatters),
      label: getLabel(status),
    })),
    caption: formatReadingAge(oldestReadingDate, today, t),
  };
}
