import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  countFiles,
  listFileRecords,
  sumFileSizes,
  type ExportRecords,
} from '../../models/data-export/export-records';
import {RECORD_TYPES} from '../../models/records';
import {
  selectExportRecords,
  selectFileAvailability,
} from '../../store/data-export/archive-selectors';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useHasLargeText} from '../../styles/theme';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {GroupHeading} from '../common/Headings';
import {formatFileSize} from '../files/format-file-size';
import {CountRow} from './CountRow';

const ICON_BY_FILE_GROUP = {
  photo: Images,
  receipt: ReceiptText,
  document: FileText,
};

/** Says what the ZIP file will hold. A null `boatId` stands for the whole account. */
export function ArchiveContents({
  boatId,
}: {
  boatId: string | null;
}): ReactElement {
  const {t} = useTranslation();
  const records = useAppSelector(state => selectExportRecords(state, boatId));
  const {downloadableCount, downloadableBytes, unavailableCount} =
    useAppSelector(
      state => selectFileAvailability(state, boatId),
      shallowEqual,
    );
  return (
    <>
      {downloadableCount > 0 && (
        <Banner
          icon={CloudDownload}
          message={t('dataExport.archive.willDownload', {
            count: downloadableCount,
            size: formatFileSize(downloadableBytes, t),
          })}
        />
      )}
      {unavailableCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t('dataExport.archive.willOmit', {count: unavailableCount})}
        />
      )}
      <RecordCounts records={records} />
      <FileCounts records={records} />
    </>
  );
}

function RecordCounts({records}: {records: ExportRecords}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <GroupHeading>{t('dataExport.archive.spreadsheets')}</GroupHeading>
      <Card>
        <View style={styles.grid}>
          {RECORD_TYPES.map(type => (
            <View
              key={type}
              accessible
              style={[styles.cell, hasLargeText && styles.wideCell]}>
              <AppText variant="caption" style={styles.cellLabel}>
                {t(`dataExport.names.${type}`)}
              </AppText>
              <AppText variant="action" color="accent" isTabular>
                {formatNumber(records[type].length)}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

function FileCounts({records}: {records: ExportRecords}): ReactElement | null {
  const {t} = useTranslation();
  const files = listFileRecords(records);
  if (files.length === 0) {
    return null;
  }
  const size = formatFileSize(sumFileSizes(files), t);
  return (
    <>
      <GroupHeading>{t('dataExport.archive.files', {size})}</GroupHeading>
      <Card>
        {countFiles(records).map(({group, count}) => (
          <CountRow
            key={group}
            icon={ICON_BY_FILE_GROUP[group]}
            title={t(`dataExport.archive.fileGroups.${group}`)}
            count={count}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.sm},
  cell: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
  wideCell: {width: '100%'},
  cellLabel: {flex: 1},
});
