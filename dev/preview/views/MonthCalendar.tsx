import moment from 'moment';
import type {ReactNode} from 'react';

const WEEKDAY_COUNT = 7;
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  value: Date;
  formatTag: string;
  /** Receives a date with the time of day of `value`. */
  onChange: (value: Date) => void;
}

export function MonthCalendar({
  value,
  formatTag,
  onChange,
}: MonthCalendarProps): ReactNode {
  const firstMonday = moment(value).date(1).isoWeekday(1);
  const days = Array.from({length: WEEK_COUNT * WEEKDAY_COUNT}, (_, index) =>
    firstMonday.clone().add(index, 'days').toDate(),
  );

  function shiftMonth(monthCount: number): void {
    onChange(moment(value).add(monthCount, 'months').toDate());
  }

  return (
    <div className="system-calendar">
      <h2>
        {value.toLocaleDateString(formatTag, {month: 'long', year: 'numeric'})}
      </h2>
      <button aria-label="One month earlier" onClick={() => shiftMonth(-1)}>
        ‹
      </button>
      <button aria-label="One month later" onClick={() => shiftMonth(1)}>
        ›
      </button>
      {days.slice(0, WEEKDAY_COUNT).map(day => (
        <span key={day.getDay()}>
          {day.toLocaleDateString(formatTag, {weekday: 'short'})}
        </span>
      ))}
      {days.map(day => (
        <button
          key={day.toDateString()}
          disabled={day.getMonth() !== value.getMonth()}
          aria-pressed={moment(day).isSame(value, 'day')}
          onClick={() => onChange(day)}>
          {day.getDate()}
        </button>
      ))}
    </div>
  );
}
