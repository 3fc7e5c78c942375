import {useNavigation} from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectVisibleReminderCounts,
  selectVisibleReminderStatuses,
} from '../../store/maintenance/reminder-selectors';
import {useAppSelector} from '../common/app-hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Section} from '../common/Headings';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {NextDueRow} from './NextDueRow';
import {useStarterSchedule} from './use-starter-schedule';

const ROW_COUNT = 3;

/** Home's list of the next reminders of the selected boats. */
export function NextDueSection(): ReactElement {
  const {t} = useTranslation();
  const statuses = useAppSelector(selectVisibleReminderStatuses);
  if (statuses.length === 0) {
    return (
      <Section title={t('maintenance.nextDue.title')}>
        <FirstReminderCard />
      </Section>
    );
  }
  return (
    <Section title={t('maintenance.nextDue.title')} trailing={<UpcomingLink />}>
      <Card>
        {statuses.slice(0, ROW_COUNT).map(status => (
          <NextDueRow key={status.reminder.id} status={status} />
        ))}
      </Card>
    </Section>
  );
}

function UpcomingLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {overdue, due} = useAppSelector(selectVisibleReminderCounts);
  const countsText = joinDetails(
    overdue > 0 && t('maintenance.stateCounts.overdue', {count: overdue}),
    due > 0 && t('maintenance.stateCounts.due', {count: due}),
  );
  return (
    <Button
      variant="text"
      size="small"
      label={countsText || t('maintenance.nextDue.seeAll')}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'MaintenanceTab',
          params: {screen: 'Maintenance', params: {section: 'upcoming'}},
        })
      }
    />
  );
}

function FirstReminderCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openStarterSchedule = useStarterSchedule();
  return (
    <Card>
      <Row
        leading={<IconTile icon={ListChecks} />}
        title={t('maintenance.starterSchedule')}
        titleColor="accent"
        subtitle={t('maintenance.nextDue.starterScheduleHint')}
        hasChevron
        onPress={openStarterSchedule}
      />
      <Row
        leading={<IconTile icon={BellPlus} />}
        title={t('maintenance.newReminder')}
        titleColor="accent"
        subtitle={t('maintenance.nextDue.newReminderHint')}
        hasChevron
        onPress={() => navigation.navigate('ReminderEdit', {})}
      />
    </Card>
  );
}
