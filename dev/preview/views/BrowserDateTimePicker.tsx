import moment from 'moment';
import {useState, type ReactNode} from 'react';
import type {DateTimePickerProps} from '../../../services/native-views';
import {MonthCalendar} from './MonthCalendar';
import {SystemOverlay} from './SystemOverlay';

const INPUTS = {
  date: {type: 'date', format: moment.HTML5_FMT.DATE},
  datetime: {type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL},
};

export function BrowserDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  formatTag,
}: DateTimePickerProps & {formatTag: string}): ReactNode {
  const {type, format} = INPUTS[mode];
  const [text, setText] = useState(moment(value).format(format));
  const selection = moment(text, format, true);

  return (
    <SystemOverlay label="Calendar" onDismiss={onCancel}>
      <div className="system-sheet">
        <div className="system-card">
          <MonthCalendar
            value={selection.isValid() ? selection.toDate() : value}
            formatTag={formatTag}
            onChange={date => setText(moment(date).format(format))}
          />
          <input
            aria-label="Date picker"
            type={type}
            value={text}
            onChange={event => setText(event.target.value)}
          />
          <button
            data-testid="date-picker-confirm"
            disabled={!selection.isValid()}
            onClick={() => onConfirm(selection.toDate())}>
            {confirmLabel}
          </button>
        </div>
        <div className="system-card">
          <button className="emphasized" onClick={onCancel}>
            {cancelLabel}
          </button>
        </div>
      </div>
    </SystemOverlay>
  );
}
