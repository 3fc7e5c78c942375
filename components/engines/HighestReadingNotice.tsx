import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findHighestReading,
  type DatedReading,
} from '../../models/engines/engine-hours';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {ReadingRow} from './ReadingRow';

/** Shows the reading that sets the engine's hours when a later one is lower, so that an old typo is easy to find. */
export function HighestReadingNotice({
  readingsNewestFirst,
}: {
  readingsNewestFirst: readonly DatedReading[];
}): ReactElement | null {
  const {t} = useTranslation();
  const highestReading = findHighestReading(readingsNewestFirst);
  if (!highestReading || highestReading === readingsNewestFirst[0]) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('engines.readings.highestIsNotLatest')}
      />
      <Card>
        <ReadingRow reading={highestReading} />
      </Card>
    </>
  );
}
