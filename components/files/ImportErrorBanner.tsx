import type {TFunction} from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_FILE_SIZE_MB} from '../../models/files/file-record';
import {CARD_PADDING} from '../../styles/metrics';
import {useServices} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import type {ImportResult} from './use-file-import';

function formatImportErrors(
  {importedCount, errorCodes}: ImportResult,
  t: TFunction,
): string {
  const causes = Array.from(new Set(errorCodes), code =>
    t(`files.importErrors.${code}`, {limit: MAX_FILE_SIZE_MB}),
  );
  const summary = t('files.importErrors.partial', {count: errorCodes.length});
  const hasSeveralFiles = importedCount + errorCodes.length > 1;
  return (hasSeveralFiles ? [summary, ...causes] : causes).join('\n');
}

/** Names each cause for which a picked file was not added. It sits at the end of a card. */
export function ImportErrorBanner({
  result,
}: {
  result: ImportResult;
}): ReactElement | null {
  const {t} = useTranslation();
  const {lifecycle} = useServices();
  if (result.errorCodes.length === 0) {
    return null;
  }
  const settingsAction = {
    label: t('files.openSettings'),
    onPress: () => lifecycle.openSystemSettings(),
  };
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        icon={CircleAlert}
        message={formatImportErrors(result, t)}
        action={
          result.errorCodes.includes('cameraDenied')
            ? settingsAction
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING},
});
