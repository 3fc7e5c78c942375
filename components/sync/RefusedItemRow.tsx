import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RefusedItem} from '../../models/sync/backup-status';
import {getRefusedItemName} from '../../models/sync/refused-item-text';
import {useFormatters} from '../common/app-hooks';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';

export function RefusedItemRow({item}: {item: RefusedItem}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {navigate} = useNavigation();

  function openRecord({type, record}: RefusedItem): void {
    switch (type) {
      case 'boat':
        return navigate('BoatEdit', {boatId: record.id});
      case 'engine':
        return navigate('EngineEdit', {
          boatId: record.boatId,
          engineId: record.id,
        });
      case 'engineHoursReading':
        return navigate('EngineEdit', {
          boatId: record.boatId,
          engineId: record.engineId,
        });
      case 'reminder':
        return navigate('ReminderEdit', {reminderId: record.id});
      case 'service':
        return navigate('ServiceEdit', {serviceId: record.id});
      case 'trip':
        return navigate('TripEdit', {tripId: record.id});
      case 'expense':
        return navigate('ExpenseEdit', {expenseId: record.id});
      case 'document':
        return navigate('DocumentEdit', {documentId: record.id});
      case 'photo':
        return navigate('PhotoViewer', {
          boatId: record.boatId,
          photoId: record.id,
        });
      case 'attachment':
        return navigate('AttachmentViewer', {attachmentId: record.id});
    }
  }

  return (
    <Row
      leading={<IconTile icon={TriangleAlert} tone="error" />}
      title={joinDetails(
        t(`sync.refused.types.${item.type}`),
        getRefusedItemName(item, t, formatters),
      )}
      subtitle={t(`sync.refused.reasons.${item.reason}`)}
      hasChevron
      onPress={() => openRecord(item)}
    />
  );
}
