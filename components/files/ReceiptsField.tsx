import {useNavigation} from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import {Fragment, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {removeFile, type AttachmentFile} from '../../models/files/attachments';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Divider} from '../common/Card';
import {FieldMessage} from '../common/form/FieldMessage';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';
import {Touchable} from '../common/Touchable';
import {useUploadStatus} from './file-hooks';
import {FileThumbnail} from './FileThumbnail';
import {formatFileSize} from './format-file-size';
import {ImportErrorBanner} from './ImportErrorBanner';
import {ImportingRow} from './ImportingRow';
import {RetryUploadButton, UploadStatusLine} from './UploadStatusLine';
import {
  useAttachmentsField,
  type AttachmentsFieldProps,
} from './use-attachments-field';
import {useSourceChoice} from './use-file-import';

/** The receipts of a service or an expense. It belongs inside a `Card`. */
export function ReceiptsField<Values extends FieldValues>(
  props: AttachmentsFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const {value, error, lastResult, importFiles, updateValue} =
    useAttachmentsField(props);
  const chooseSource = useSourceChoice(t('files.receipts.add'), [
    'camera',
    'library',
    'files',
  ]);

  async function addReceipt(): Promise<void> {
    const source = await chooseSource();
    if (source) {
      await importFiles(source);
    }
  }

  return (
    <View>
      {value.files.map((file, index) => (
        <Fragment key={file.id}>
          <ReceiptRow
            file={file}
            name={
              file.fileName ?? t('files.receipts.numbered', {number: index + 1})
            }
            onRemove={() =>
              updateValue(current => removeFile(current, file.id))
            }
          />
          <Divider />
        </Fragment>
      ))}
      {value.isImporting ? (
        <ImportingRow />
      ) : (
        <Row
          leading={<Icon icon={Paperclip} />}
          title={t('files.receipts.add')}
          titleColor="accent"
          onPress={addReceipt}
        />
      )}
      {error && (
        <View style={styles.message}>
          <FieldMessage severity="error" message={error} />
        </View>
      )}
      <ImportErrorBanner result={lastResult} />
    </View>
  );
}

interface ReceiptRowProps {
  file: AttachmentFile;
  name: string;
  onRemove: () => void;
}

function ReceiptRow({file, name, onRemove}: ReceiptRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const uploadStatus = useUploadStatus([file]);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('AttachmentViewer', {
            attachmentId: file.id,
            title: name,
          })
        }
        style={styles.target}>
        <FileThumbnail file={file} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText numberOfLines={2}>{name}</AppText>
          {uploadStatus.state === 'done' ? (
            <AppText variant="caption" color="textMuted">
              {formatFileSize(file.sizeBytes, t)}
            </AppText>
          ) : (
            <UploadStatusLine status={uploadStatus} />
          )}
        </View>
      </Touchable>
      <RetryUploadButton files={[file]} name={name} />
      <IconButton
        icon={X}
        color="textMuted"
        size={18}
        label={t('files.receipts.remove', {name})}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: CARD_PADDING},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  thumbnail: {width: 40, height: 40},
  texts: {flex: 1},
  message: {paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md},
});
