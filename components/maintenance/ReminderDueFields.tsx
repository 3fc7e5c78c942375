import {useNavigation} from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import {useEffect, type ReactElement} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatHours} from '../../models/engines/engine-text';
import {
  convertToMeterHours,
  getMeterOffset,
} from '../../models/engines/hour-meter';
import {
  suggestDueDate,
  suggestDueHours,
  type ReminderFormValues,
} from '../../models/maintenance/reminder-form';
import {selectToday} from '../../store/device/device-slice';
import {
  selectBoatEngines,
  selectCurrentHours,
} from '../../store/engines/engine-selectors';
import {selectDefaultEngineId} from '../../store/maintenance/engine-choice';
import {useAppSelector, useFormatters, useRecord} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Columns} from '../common/Columns';
import {DateField} from '../common/form/DateField';
import {NumberField} from '../common/form/TextField';
import {useSchemaContext} from '../common/form/use-schema-context';
import {GroupHeading} from '../common/Headings';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {useSuggestedValue} from './use-suggested-value';

/** The repeat intervals and due values of a reminder. An interval fills its empty due value. */
export function ReminderDueFields(): ReactElement {
  const {t} = useTranslation();
  const {control, trigger} = useFormContext<ReminderFormValues>();
  const {isSubmitted} = useFormState({control});
  const [boatId, engineId, repeatMonths, dueDate, repeatHours, dueHours] =
    useWatch({
      control,
      name: [
        'boatId',
        'engineId',
        'repeatMonths',
        'dueDate',
        'repeatHours',
        'dueHours',
      ],
    });
  const lacksEngine = useAppSelector(
    state => boatId !== '' && selectBoatEngines(state, boatId).length === 0,
  );
  const defaultEngineId = useAppSelector(state =>
    selectDefaultEngineId(state, boatId),
  );
  const countsHours = repeatHours !== '' || dueHours !== '';
  useSuggestedValue('engineId', countsHours ? defaultEngineId : null);

  // The form validates only the edited field, while these errors depend on several.
  useEffect(() => {
    if (isSubmitted) {
      trigger(['dueDate', 'dueHours']);
    }
  }, [
    dueDate,
    dueHours,
    engineId,
    isSubmitted,
    repeatHours,
    repeatMonths,
    trigger,
  ]);

  return (
    <>
      <GroupHeading>{t('maintenance.reminderForm.byDate')}</GroupHeading>
      <DateFields />
      <GroupHeading>{t('maintenance.reminderForm.byHours')}</GroupHeading>
      {lacksEngine && !countsHours ? (
        <AddEngineCard boatId={boatId} />
      ) : (
        <>
          <HoursFields />
          <AppText variant="caption" color="textMuted" isCentered>
            {t('maintenance.reminderForm.whicheverFirst')}
          </AppText>
        </>
      )}
    </>
  );
}

function DateFields(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ReminderFormValues>();
  const repeatMonths = useWatch({control, name: 'repeatMonths'});
  const today = useAppSelector(selectToday);
  useSuggestedValue(
    'dueDate',
    suggestDueDate(repeatMonths, today, useSchemaContext()),
  );

  return (
    <Card>
      <Columns>
        <NumberField
          control={control}
          name="repeatMonths"
          label={t('maintenance.reminderForm.repeatMonths')}
          placeholder={t('maintenance.reminderForm.noRepeat')}
          inputMode="numeric"
        />
        <DateField
          control={control}
          name="dueDate"
          label={t('maintenance.reminderForm.dueDate')}
          isOptional
        />
      </Columns>
    </Card>
  );
}

function HoursFields(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {control} = useFormContext<ReminderFormValues>();
  const [engineId, repeatHours] = useWatch({
    control,
    name: ['engineId', 'repeatHours'],
  });
  const today = useAppSelector(selectToday);
  const engine = useRecord('engine', engineId);
  const current = useAppSelector(state => selectCurrentHours(state, engineId));
  const meterHours = current
    ? convertToMeterHours(current.hours, engine, today)
    : null;
  const hintKey =
    getMeterOffset(engine, today) === 0 ? 'meterNow' : 'newMeterNow';
  useSuggestedValue(
    'dueHours',
    suggestDueHours(repeatHours, meterHours, useSchemaContext(), formatters),
  );

  return (
    <Card>
      <Columns>
        <NumberField
          control={control}
          name="repeatHours"
          label={t('maintenance.reminderForm.repeatHours')}
          placeholder={t('maintenance.reminderForm.noRepeat')}
          nextField="dueHours"
        />
        <NumberField
          control={control}
          name="dueHours"
          label={t('maintenance.reminderForm.dueHours')}
          placeholder={t('common.notSet')}
          hint={
            meterHours === null
              ? null
              : t(`maintenance.reminderForm.${hintKey}`, {
                  hours: formatHours(meterHours, t, formatters),
                })
          }
        />
      </Columns>
    </Card>
  );
}

function AddEngineCard({boatId}: {boatId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        leading={<IconTile icon={Gauge} />}
        title={t('maintenance.reminderForm.addEngine')}
        titleColor="accent"
        subtitle={t('maintenance.reminderForm.addEngineHint')}
        hasChevron
        onPress={() => navigation.navigate('EngineEdit', {boatId})}
      />
    </Card>
  );
}
