import type {LucideIcon} from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {
  ExportProgress,
  ExportStage,
} from '../../models/data-export/export-job';
import {SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ProgressBar} from '../common/ProgressBar';
import {ScrollContent} from '../common/screen/ScrollContent';
import {StatusCard} from '../common/StatusCard';
import {useAnnouncement} from '../common/use-announcement';

const ICON_BY_STAGE: Record<ExportStage, LucideIcon> = {
  preparing: FileSpreadsheet,
  downloading: CloudDownload,
  compressing: FileArchive,
  resizing: ReceiptText,
  printing: FileText,
};

interface ExportProgressViewProps {
  progress: ExportProgress;
  onCancel: () => void;
}

/** Cancel is not in an action bar, where a double tap on the start button would press it. */
export function ExportProgressView({
  progress: {stage, percentage},
  onCancel,
}: ExportProgressViewProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const title = t(`dataExport.progress.stages.${stage}`);
  useAnnouncement(title);
  return (
    <ScrollContent>
      <StatusCard
        icon={ICON_BY_STAGE[stage]}
        title={title}
        message={t('dataExport.progress.hint')}>
        <View style={styles.progress}>
          {percentage === null ? (
            <ActivityIndicator
              size="large"
              color={colors.accent}
              aria-label={title}
            />
          ) : (
            <>
              <ProgressBar
                fraction={percentage / 100}
                accessibilityLabel={title}
              />
              <AppText variant="action" color="accent" isCentered isTabular>
                {t('files.percentage', {value: percentage})}
              </AppText>
            </>
          )}
        </View>
      </StatusCard>
      <Button
        variant="tonal"
        label={t('dataExport.progress.cancel')}
        onPress={onCancel}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  progress: {gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.lg},
});
