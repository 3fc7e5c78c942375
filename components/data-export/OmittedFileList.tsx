import FileX from 'lucide-react-native/icons/file-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {OmittedFile} from '../../models/data-export/export-job';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics';
import {joinDetails} from '../common/join-details';
import {CardSegment} from '../common/list/CardSegment';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';

interface OmittedFileListProps {
  files: readonly OmittedFile[];
  header?: ReactElement;
}

export function OmittedFileList({
  files,
  header,
}: OmittedFileListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FlatList
      data={files}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({item: {name, detail, reason}, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === files.length - 1}>
          <Row
            leading={<IconTile icon={FileX} tone="warning" />}
            title={name}
            subtitle={joinDetails(
              detail,
              t(`dataExport.omissionReasons.${reason}`),
            )}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  header: {gap: SPACING.md, paddingVertical: SPACING.md},
});
