import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {canRetryUpload} from '../../models/files/transfer-status';
import {capitalizeText} from '../../models/formatters';
import type {Document} from '../../models/records';
import {
  selectExpiryStatus,
  selectRenewalByDocumentId,
  selectUnavailableDocumentIds,
} from '../../store/documents/document-selectors';
import {selectRowBoatName} from '../../store/records/boat-selection';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useAppSelector} from '../common/app-hooks';
import {Badge} from '../common/Badge';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {useOwnerAttachments, useUploadStatus} from '../files/file-hooks';
import {FileThumbnail} from '../files/FileThumbnail';
import {
  RetryUploadButton,
  StatusLine,
  UploadStatusLine,
} from '../files/UploadStatusLine';
import {
  APPEARANCE_BY_EXPIRY_STATUS,
  ICON_BY_DOCUMENT_TYPE,
} from './document-icons';
import {useValidityText} from './use-validity-text';

const THUMBNAIL_WIDTH = 40;
// Beyond these limits, a badge beside the title would break its words.
const MIN_INLINE_BADGE_WIDTH = 360;
const MAX_INLINE_BADGE_TITLE_LENGTH = 24;

export const DocumentRow = memo(function ({
  document,
}: {
  document: Document;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const {id, boatId, title, type} = document;
  const pages = useOwnerAttachments(id);
  const uploadStatus = useUploadStatus(pages);
  const validityText = useValidityText(document);
  const boatName = useAppSelector(state => selectRowBoatName(state, boatId));
  const status = useAppSelector(state => selectExpiryStatus(state, document));
  const isRenewed = useAppSelector(state =>
    selectRenewalByDocumentId(state).has(id),
  );
  const isUnavailable = useAppSelector(state =>
    selectUnavailableDocumentIds(state).has(id),
  );

  return (
    <>
      <Row
        leading={
          <FileThumbnail
            file={pages[0]}
            icon={ICON_BY_DOCUMENT_TYPE[type]}
            style={styles.thumbnail}
          />
        }
        title={title}
        titleColor={isRenewed ? 'textMuted' : 'text'}
        subtitle={joinDetails(
          boatName,
          boatName ? validityText : capitalizeText(validityText),
          isRenewed && t('documents.validity.renewed'),
        )}
        trailing={
          status !== 'valid' && (
            <Badge
              {...APPEARANCE_BY_EXPIRY_STATUS[status]}
              label={t(`documents.status.${status}`)}
            />
          )
        }
        isTrailingStacked={
          width < MIN_INLINE_BADGE_WIDTH ||
          title.length > MAX_INLINE_BADGE_TITLE_LENGTH
        }
        action={
          canRetryUpload(uploadStatus) && (
            <RetryUploadButton files={pages} name={title} />
          )
        }
        onPress={() => navigation.navigate('DocumentViewer', {documentId: id})}
      />
      {(isUnavailable || uploadStatus.state !== 'done') && (
        <View style={styles.transferStatus}>
          <UploadStatusLine status={uploadStatus} />
          {isUnavailable && (
            <StatusLine
              icon={CloudDownload}
              text={t('documents.availability.missing')}
            />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  thumbnail: {width: THUMBNAIL_WIDTH, height: 50},
  // Continues the row's text column.
  transferStatus: {
    marginTop: -SPACING.md,
    paddingLeft: CARD_PADDING + THUMBNAIL_WIDTH + SPACING.md,
    paddingRight: CARD_PADDING,
    paddingBottom: SPACING.md,
    pointerEvents: 'none',
  },
});
