import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectActiveBoats} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {Card} from '../common/Card';
import {Section} from '../common/Headings';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';

/** The schedule tools of a boat that has reminders. */
export function ScheduleSection({boatId}: {boatId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasOtherBoat = useAppSelector(state =>
    selectActiveBoats(state).some(({id}) => id !== boatId),
  );
  return (
    <Section title={t('boats.schedule.title')}>
      <Card>
        <Row
          leading={<IconTile icon={ListChecks} />}
          title={t('boats.schedule.starter')}
          subtitle={t('boats.schedule.starterHint')}
          hasChevron
          onPress={() => navigation.navigate('ScheduleTemplates', {boatId})}
        />
        {hasOtherBoat && (
          <Row
            leading={<IconTile icon={Copy} />}
            title={t('boats.schedule.copy')}
            subtitle={t('boats.schedule.copyHint')}
            hasChevron
            onPress={() => navigation.navigate('CopyReminders', {boatId})}
          />
        )}
      </Card>
    </Section>
  );
}

export function RecordsSection({boatId}: {boatId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('boats.records.title')}>
      <Card>
        <Row
          leading={<IconTile icon={FileText} />}
          title={t('boats.records.serviceHistory')}
          subtitle={t('boats.records.serviceHistoryHint')}
          hasChevron
          onPress={() => navigation.navigate('ServiceHistoryExport', {boatId})}
        />
        <Row
          leading={<IconTile icon={Share} />}
          title={t('boats.records.export')}
          subtitle={t('boats.records.exportHint')}
          hasChevron
          onPress={() => navigation.navigate('DataExport', {boatId})}
        />
        <Row
          leading={<IconTile icon={FileSpreadsheet} />}
          title={t('boats.records.import')}
          subtitle={t('boats.records.importHint')}
          hasChevron
          onPress={() => navigation.navigate('CsvImport', {boatId})}
        />
      </Card>
    </Section>
  );
}
