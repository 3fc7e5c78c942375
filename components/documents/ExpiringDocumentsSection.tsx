import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getExpiryStatus,
  type DatedDocument,
} from '../../models/documents/expiry';
import {selectToday} from '../../store/device/device-slice';
import {selectUrgentDocuments} from '../../store/documents/document-selectors';
import {selectRowBoatName} from '../../store/records/boat-selection';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Section} from '../common/Headings';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {APPEARANCE_BY_EXPIRY_STATUS} from './document-icons';

const MAX_ROW_COUNT = 3;

/** Home's list of documents that are expired or expire soon. Renders nothing without any. */
export function ExpiringDocumentsSection(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const documents = useAppSelector(selectUrgentDocuments);
  if (documents.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('documents.expiring.title')}
      trailing={
        documents.length > MAX_ROW_COUNT && (
          <Button
            variant="text"
            size="small"
            label={t('documents.expiring.showAll', {total: documents.length})}
            onPress={() =>
              navigation.navigate('Tabs', {screen: 'DocumentsTab'})
            }
          />
        )
      }>
      <Card>
        {documents.slice(0, MAX_ROW_COUNT).map(document => (
          <ExpiringDocumentRow key={document.id} document={document} />
        ))}
      </Card>
    </Section>
  );
}

const ExpiringDocumentRow = memo(function ({
  document,
}: {
  document: DatedDocument;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const {id, boatId, title, expiryDate} = document;
  const boatName = useAppSelector(state => selectRowBoatName(state, boatId));
  const status = getExpiryStatus(expiryDate, today);
  if (status === 'valid') {
    return null;
  }
  const {icon, tone} = APPEARANCE_BY_EXPIRY_STATUS[status];
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={
        <>
          <AppText variant="label" color={tone}>
            {t(`documents.status.${status}`)}
          </AppText>
          {` · ${joinDetails(formatShortDate(expiryDate, today), boatName)}`}
        </>
      }
      action={
        <Button
          variant="tonal"
          size="small"
          label={t('documents.renew')}
          accessibilityLabel={t('documents.renewNamed', {title})}
          onPress={() =>
            navigation.navigate('DocumentEdit', {previousDocumentId: id})
          }
        />
      }
      onPress={() => navigation.navigate('DocumentViewer', {documentId: id})}
    />
  );
});
