import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCanReachServer} from '../../../store/device/device-slice';
import {storeServerCopy} from '../../../store/files/download-queue';
import {selectFileRecord} from '../../../store/files/file-selectors';
import {useAppDispatch, useAppSelector} from '../../common/app-hooks';
import {Button} from '../../common/Button';
import {FieldMessage} from '../../common/form/FieldMessage';
import {FileNotice, ProgressNotice} from './FileNotice';

interface UnreadableNoticeProps {
  fileId: string;
  onReplaced: () => void;
}

/** Says that a local file cannot be rendered, and offers the server's copy if there is one. */
export function UnreadableNotice({
  fileId,
  onReplaced,
}: UnreadableNoticeProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [fraction, setFraction] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  const canDownload = useAppSelector(
    state =>
      selectCanReachServer(state) &&
      Boolean(selectFileRecord(state, fileId)?.storageKey),
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadAgain(): Promise<void> {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setHasFailed(false);
    setFraction(0);
    try {
      await dispatch(
        storeServerCopy(fileId, {signal, onProgress: setFraction}),
      );
      onReplaced();
    } catch {
      setHasFailed(true);
    }
  }

  if (fraction !== null && !hasFailed) {
    return <ProgressNotice fraction={fraction} />;
  }
  return (
    <FileNotice reason="unreadable">
      {canDownload && (
        <Button
          variant="tonal"
          label={t('files.viewer.downloadAgain')}
          onPress={downloadAgain}
        />
      )}
      {hasFailed && (
        <FieldMessage
          severity="error"
          message={t('files.unavailable.connection.title')}
        />
      )}
    </FileNotice>
  );
}
