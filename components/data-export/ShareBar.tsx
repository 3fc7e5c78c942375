import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportResult} from '../../models/data-export/export-job';
import {useServices} from '../common/app-hooks';
import {Button} from '../common/Button';
import {ActionBar} from '../common/screen/ActionBar';
import {showToast} from '../common/Toast';

interface ShareBarProps {
  label: string;
  result: ExportResult;
}

export function ShareBar({
  label,
  result: {uri, fileName, mime},
}: ShareBarProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  // A large file takes seconds to reach the share sheet.
  const [isSharing, setIsSharing] = useState(false);

  function shareFile(): void {
    setIsSharing(true);
    sharing
      .shareFile({uri, fileName, mime})
      .catch(() => showToast('error', t('files.shareFailed')))
      .finally(() => setIsSharing(false));
  }

  return (
    <ActionBar>
      <Button
        icon={Share}
        label={label}
        isBusy={isSharing}
        onPress={shareFile}
      />
    </ActionBar>
  );
}
