import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Boat} from '../../models/records';
import {selectIsRestored} from '../../store/sync/sync-slice';
import {useHasLargeText} from '../../styles/theme';
import {BoatThumbnail} from '../boats/BoatThumbnail';
import {useAppSelector} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {ActionBar} from '../common/screen/ActionBar';
import {ScrollContent} from '../common/screen/ScrollContent';

interface ExportSetupProps {
  /** Supplies the thumbnail. */
  boat: Boat;
  title: string;
  description: string;
  hint: string;
  startLabel: string;
  onStart: () => void;
  /** The contents or options of the export. */
  children: ReactNode;
}

/** What an export shows before it starts. */
export function ExportSetup({
  boat,
  title,
  description,
  hint,
  startLabel,
  onStart,
  children,
}: ExportSetupProps): ReactElement {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const isRestored = useAppSelector(selectIsRestored);
  return (
    <>
      <ScrollContent tabIndex={0}>
        {!isRestored && (
          <Banner
            tone="warning"
            icon={CloudDownload}
            message={t('dataExport.restoring')}
          />
        )}
        <Card>
          <Row
            leading={!hasLargeText && <BoatThumbnail boat={boat} />}
            title={title}
            subtitle={description}
          />
        </Card>
        {children}
        <AppText variant="caption" color="textMuted" isCentered>
          {hint}
        </AppText>
      </ScrollContent>
      <ActionBar>
        <Button label={startLabel} onPress={onStart} />
      </ActionBar>
    </>
  );
}
