import Info from 'lucide-react-native/icons/info';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {compareNames} from '../../models/collections';
import {capitalizeText} from '../../models/formatters';
import {formatRepeatInterval} from '../../models/maintenance/reminder-text';
import {
  buildCopyDrafts,
  listDistinctJobs,
} from '../../models/templates/copy-reminders';
import {removeDuplicateDrafts} from '../../models/templates/reminder-drafts';
import {selectToday} from '../../store/device/device-slice';
import {selectOpenReminders} from '../../store/maintenance/reminder-selectors';
import {
  filterByBoat,
  selectActiveBoats,
} from '../../store/records/boat-selection';
import {selectBoatLookup} from '../../store/templates/template-selectors';
import {useAppSelector, useRecord} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import type {ModalScreenProps} from '../routes';
import {AddRemindersForm} from './AddRemindersForm';
import {Checklist} from './Checklist';

interface CopyFormValues {
  boatIds: string[];
  jobIds: string[];
}

export function CopyRemindersScreen({
  route,
}: ModalScreenProps<'CopyReminders'>): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const getBoat = useAppSelector(selectBoatLookup);
  const source = getBoat(route.params.boatId);
  const sourceName = useRecord('boat', source.boatId)?.name;
  const otherBoats = useAppSelector(selectActiveBoats).filter(
    boat => boat.id !== source.boatId,
  );
  // Fixed while the form is open, so that it does not skip its own reminders after a failed write.
  const [openReminders] = useState(useAppSelector(selectOpenReminders));
  const jobs = listDistinctJobs(
    filterByBoat(openReminders, source.boatId),
    source,
  ).sort((first, second) => compareNames(first.title, second.title));

  const form = useForm<CopyFormValues>({
    defaultValues: {
      boatIds: otherBoats.length === 1 ? otherBoats.map(boat => boat.id) : [],
      jobIds: jobs.map(job => job.id),
    },
  });
  const {field: boatIds} = useController({
    control: form.control,
    name: 'boatIds',
  });
  const {field: jobIds} = useController({
    control: form.control,
    name: 'jobIds',
  });
  const selectedJobs = jobs.filter(job => jobIds.value.includes(job.id));
  const selectedBoats = otherBoats.filter(boat =>
    boatIds.value.includes(boat.id),
  );
  const drafts = selectedBoats
    .map(boat => getBoat(boat.id))
    .flatMap(target =>
      selectedJobs.flatMap(job => buildCopyDrafts(job, source, target, today)),
    );

  return (
    <AddRemindersForm
      title={t('templates.copy.title')}
      form={form}
      drafts={removeDuplicateDrafts(drafts, openReminders)}
      emptyMessage={t(
        selectedBoats.length === 0 || selectedJobs.length === 0
          ? 'templates.copy.nothingSelected'
          : 'templates.copy.nothingToCopy',
      )}>
      <Banner icon={Info} message={t('templates.copy.note')} />
      <Checklist
        title={t('templates.copy.boats')}
        selectAllLabel={t('templates.copy.allBoats')}
        options={otherBoats.map(boat => ({value: boat.id, label: boat.name}))}
        selectedValues={boatIds.value}
        onChange={boatIds.onChange}
      />
      <Checklist
        title={t('templates.copy.jobs', {boat: sourceName})}
        selectAllLabel={t('templates.copy.allJobs')}
        options={jobs.map(job => ({
          value: job.id,
          label: job.title,
          description: capitalizeText(formatRepeatInterval(job, t) ?? ''),
        }))}
        selectedValues={jobIds.value}
        onChange={jobIds.onChange}
      />
    </AddRemindersForm>
  );
}
