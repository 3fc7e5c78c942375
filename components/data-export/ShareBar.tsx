import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import type {ExportResult} from '../../models/data-export/export-job';
import {Button} from '../common/Button';
import {ActionBar} from '../common/screen/ActionBar';
import {useSharing} from '../files/use-sharing';

export interface ExportResultProps {
  result: ExportResult;
  /** Called before the share sheet opens. */
  onShare: () => void;
}

export function ShareBar({
  label,
  result: {uri, fileName, mime},
  onShare,
}: ExportResultProps & {label: string}): ReactElement {
  const {isSharing, shareFiles} = useSharing();

  function shareResult(): Promise<void> {
    onShare();
    return shareFiles([{uri, fileName, mime}]);
  }

  return (
    <ActionBar>
      <Button
        icon={Share}
        label={label}
        isBusy={isSharing}
        onPress={shareResult}
      />
    </ActionBar>
  );
}
