import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getSourceTitle,
  hasEngineHours,
  type ExpenseSource,
} from '../../models/expenses/expense-source';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';

interface SourceLinkProps {
  source: ExpenseSource;
  /** The boat chosen in the expense's form. */
  boatId: string;
  onPress: () => void;
}

/** Names the service or trip that created an expense, and what an edit does to it. */
export function SourceLink({
  source,
  boatId,
  onPress,
}: SourceLinkProps): ReactElement {
  const {t} = useTranslation();
  const losesEngineHours =
    boatId !== source.record.boatId && hasEngineHours(source);
  return (
    <>
      {losesEngineHours && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t(`expenses.link.${source.type}.moveWarning`)}
        />
      )}
      <Card>
        <Row
          leading={
            <IconTile icon={source.type === 'service' ? Wrench : Route} />
          }
          title={getSourceTitle(source)}
          subtitle={t(`expenses.link.${source.type}.description`)}
          hasChevron
          onPress={onPress}
        />
      </Card>
    </>
  );
}
