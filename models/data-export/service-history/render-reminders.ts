import type {ReminderStatus} from '../../maintenance/reminder-state';
import {formatRepeatInterval} from '../../maintenance/reminder-text';
import {html, type Html} from './html';
import {
  findEngineName,
  formatOptionalHours,
  renderDetails,
} from './render-parts';
import type {Report} from './report';

export function renderReminders(report: Report): Html {
  const {reminderStatuses, t} = report;
  const heading = html`<h2>${t('dataExport.report.dueNext')}</h2>`;
  if (reminderStatuses.length === 0) {
    return html`${heading}
      <p>${t('dataExport.report.nothingDue')}</p>`;
  }
  return html`${heading}
    <table>
      <thead>
        <tr>
          <th>${t('dataExport.report.job')}</th>
          <th class="short">${t('maintenance.reminderForm.dueDate')}</th>
          <th class="number">${t('dataExport.report.dueHours')}</th>
          <th class="number">${t('dataExport.report.status')}</th>
        </tr>
      </thead>
      ${reminderStatuses.map(status => renderReminder(status, report))}
    </table>`;
}

function renderReminder(
  {reminder, state}: ReminderStatus,
  report: Report,
): Html {
  const {formatters, t} = report;
  const {title, engineId, dueDate, dueHours} = reminder;
  return html`<tbody>
    <tr>
      <td>
        <strong>${title}</strong>
        ${renderDetails(findEngineName(engineId, report), formatRepeatInterval(reminder, t))}
      </td>
      <td class="short">${dueDate && formatters.formatDate(dueDate)}</td>
      <td class="number">${formatOptionalHours(dueHours, report)}</td>
      <td class="number">
        <span class="badge ${state}">${t(`maintenance.states.${state}`)}</span>
      </td>
    </tr>
  </tbody>`;
}
