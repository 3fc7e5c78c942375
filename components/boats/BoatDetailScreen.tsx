import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoDate} from '../../models/dates';
import type {Boat} from '../../models/records';
import {selectOpenReminders} from '../../store/maintenance/reminder-selectors';
import {useAppSelector, useFormatters, useRecord} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Row} from '../common/Row';
import {Screen} from '../common/screen/Screen';
import {BackButton, HeaderButton} from '../common/screen/ScreenHeader';
import {ScrollContent} from '../common/screen/ScrollContent';
import {IconTile} from '../common/Tiles';
import {EnginesSection} from '../engines/EnginesSection';
import type {HomeStackRoutes} from '../home/routes';
import {PhotosSection} from '../photos/PhotosSection';
import type {StackScreenProps} from '../routes';
import {BoatProfileCard} from './BoatProfileCard';
import {RecordsSection, ScheduleSection} from './BoatToolSections';
import {StarterScheduleCard} from './StarterScheduleCard';
import {useBoatActions} from './use-boat-actions';

export function BoatDetailScreen({
  navigation,
  route,
}: StackScreenProps<HomeStackRoutes, 'BoatDetail'>): ReactElement {
  const {boatId} = route.params;
  const {t} = useTranslation();
  const boat = useRecord('boat', boatId);
  if (!boat) {
    return (
      <Screen title={t('common.boat')} headerLeft={<BackButton />}>
        <EmptyState
          icon={Sailboat}
          title={t('boats.missing.title')}
          message={t('boats.missing.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={boat.name}
      headerLeft={<BackButton />}
      headerRight={
        <HeaderButton
          label={t('common.edit')}
          onPress={() => navigation.navigate('BoatEdit', {boatId})}
        />
      }>
      <BoatDetails key={boatId} boat={boat} />
    </Screen>
  );
}

function BoatDetails({boat}: {boat: Boat}): ReactElement {
  const {id: boatId, archivedAt} = boat;
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {archiveBoat, restoreBoat, requestDeletion} = useBoatActions(boat);
  const hasReminders = useAppSelector(state =>
    selectOpenReminders(state).some(reminder => reminder.boatId === boatId),
  );
  return (
    <ScrollContent>
      {archivedAt !== null && (
        <Banner
          icon={Archive}
          message={t('boats.archive.banner', {
            date: formatDate(getIsoDate(archivedAt)),
          })}
          action={{label: t('boats.archive.restore'), onPress: restoreBoat}}
        />
      )}
      <BoatProfileCard boat={boat} />
      <EnginesSection boatId={boatId} />
      {archivedAt === null && !hasReminders && (
        <StarterScheduleCard boatId={boatId} />
      )}
      <PhotosSection boatId={boatId} />
      {hasReminders && <ScheduleSection boatId={boatId} />}
      <RecordsSection boatId={boatId} />
      <Card>
        {archivedAt === null ? (
          <Row
            leading={<IconTile icon={Archive} tone="neutral" />}
            title={t('boats.archive.action')}
            subtitle={t('boats.archive.hint')}
            onPress={archiveBoat}
          />
        ) : (
          <Row
            leading={<IconTile icon={ArchiveRestore} />}
            title={t('boats.archive.restoreAction')}
            subtitle={t('boats.archive.restoreHint')}
            onPress={restoreBoat}
          />
        )}
      </Card>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('boats.deletion.action')}
        onPress={requestDeletion}
      />
    </ScrollContent>
  );
}
