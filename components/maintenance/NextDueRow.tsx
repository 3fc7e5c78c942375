import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReminderStatus} from '../../models/maintenance/reminder-state';
import {formatStateDetail} from '../../models/maintenance/reminder-text';
import {selectToday} from '../../store/device/device-slice';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {STATE_APPEARANCE} from './state-appearance';
import {useOwnerLabel} from './use-owner-label';

export const NextDueRow = memo(function ({
  status,
}: {
  status: ReminderStatus;
}): ReactElement {
  const {reminder, state} = status;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const ownerLabel = useOwnerLabel(reminder);
  const details = joinDetails(
    formatStateDetail(status, today, t, formatters),
    ownerLabel,
  );
  const params = {reminderId: reminder.id};

  return (
    <Row
      leading={<IconTile {...STATE_APPEARANCE[state]} />}
      title={reminder.title}
      subtitle={
        <>
          <AppText variant="label" color={STATE_APPEARANCE[state].tone}>
            {t(`maintenance.states.${state}`)}
          </AppText>
          {details && ` · ${details}`}
        </>
      }
      onPress={() => navigation.navigate('ReminderEdit', params)}
      action={
        <Button
          variant="tonal"
          size="small"
          label={t('maintenance.nextDue.done')}
          accessibilityLabel={t('maintenance.nextDue.doneLabel', {
            title: joinDetails(reminder.title, ownerLabel),
          })}
          onPress={() => navigation.navigate('ServiceEdit', params)}
        />
      }
    />
  );
});
