import type {LucideIcon} from 'lucide-react-native';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {removeFile, reorderFile} from '../../models/files/attachments';
import {MAX_FILE_SIZE_MB, type DraftFile} from '../../models/files/file-record';
import {CARD_PADDING, RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles, useHasLargeText} from '../../styles/theme';
import {useServices} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {FieldMessage} from '../common/form/FieldMessage';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {FileStrip} from '../files/FileStrip';
import {ImportErrorBanner} from '../files/ImportErrorBanner';
import {ImportingRow} from '../files/ImportingRow';
import {
  useAttachmentsField,
  type AttachmentsFieldProps,
} from '../files/use-attachments-field';
import {PageCard} from './PageCard';

type PagesFieldProps<Values extends FieldValues> =
  AttachmentsFieldProps<Values> & {onPageAdded: (file: DraftFile) => void};

export function PagesField<Values extends FieldValues>({
  onPageAdded,
  ...fieldProps
}: PagesFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const {value, error, lastResult, importFiles, updateValue} =
    useAttachmentsField(fieldProps, onPageAdded);

  async function scanPages(): Promise<void> {
    const {importedCount} = await importFiles('camera');
    if (importedCount === 0) {
      return;
    }
    const actionId = await dialogs.showAlert({
      title: t('documents.pages.scanNextTitle'),
      message: t('documents.pages.scanNextMessage'),
      actions: [{id: 'scan', label: t('documents.pages.scanNext')}],
      cancelLabel: t('common.done'),
    });
    if (actionId === 'scan') {
      await scanPages();
    }
  }

  return (
    <Card>
      {value.files.length > 0 && (
        <FileStrip>
          {value.files.map((file, index) => (
            <PageCard
              key={file.id}
              file={file}
              index={index}
              pageCount={value.files.length}
              onMove={targetIndex =>
                updateValue(pages => reorderFile(pages, index, targetIndex))
              }
              onRemove={() => updateValue(pages => removeFile(pages, file.id))}
            />
          ))}
        </FileStrip>
      )}
      {value.isImporting && <ImportingRow />}
      <View>
        <View style={styles.sourceArea}>
          <View style={[styles.sources, !hasLargeText && styles.sourceRow]}>
            <SourceButton
              icon={ScanLine}
              label={t('documents.pages.scan')}
              onPress={scanPages}
            />
            <SourceButton
              icon={Images}
              label={t('documents.pages.library')}
              onPress={() => importFiles('library')}
            />
            <SourceButton
              icon={FileUp}
              label={t('documents.pages.files')}
              onPress={() => importFiles('files')}
            />
          </View>
          {error ? (
            <FieldMessage severity="error" message={error} />
          ) : (
            <AppText variant="caption" color="textMuted" isCentered>
              {t('documents.pages.hint', {limit: MAX_FILE_SIZE_MB})}
            </AppText>
          )}
        </View>
        <ImportErrorBanner result={lastResult} />
      </View>
    </Card>
  );
}

interface SourceButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function SourceButton({icon, label, onPress}: SourceButtonProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.source,
        hasLargeText ? styles.wideSource : styles.sourceColumn,
      ]}>
      <Icon icon={icon} size={24} />
      <AppText
        variant="action"
        color="accent"
        isCentered
        style={styles.sourceLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  sourceArea: {gap: SPACING.md, padding: CARD_PADDING},
  sources: {gap: SPACING.sm},
  sourceRow: {flexDirection: 'row'},
  sourceColumn: {flex: 1},
  wideSource: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.md},
  sourceLabel: {flexShrink: 1},
  source: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentContainer,
  },
}));
