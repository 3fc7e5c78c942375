import CheckCheck from 'lucide-react-native/icons/check-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listRowAmounts} from '../../models/csv-import/plan/import-changes';
import {
  listAdjustedRows,
  needsEngineChoice,
  type ImportPlan,
} from '../../models/csv-import/plan/import-plan';
import type {CsvTable} from '../../models/csv-import/read-table';
import {sumByCurrency} from '../../models/money';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useAppSelector, useFormatters, useRecord} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Card} from '../common/Card';
import {joinDetails} from '../common/join-details';
import {getColumnName} from './import-text';

interface PreviewSummaryProps {
  plan: ImportPlan;
  boatId: string;
  table: CsvTable;
  ignoredColumnIndexes: readonly number[];
}

export const PreviewSummary = memo(function PreviewSummaryCard({
  plan,
  boatId,
  table,
  ignoredColumnIndexes,
}: PreviewSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {currency} = useAppSelector(selectAccountSettings);
  const {recordType, newRows, duplicateRows, skippedLines} = plan;
  const boat = useRecord('boat', boatId);
  const isForOneBoat = newRows.every(row => row.record.boatId === boatId);
  const totals = sumByCurrency(listRowAmounts(newRows), currency).map(total =>
    formatMoney(total.amountCents, total.currency),
  );
  const subtitle = joinDetails(
    isForOneBoat && boat?.name,
    totals.length > 0 &&
      t('csvImport.preview.total', {amounts: totals.join(' + ')}),
  );
  const badges = (
    [
      {
        key: 'newEngineCount',
        count: plan.newEngines.length,
        icon: Gauge,
        tone: 'accent',
      },
      {
        key: 'skippedCount',
        count: skippedLines.length,
        icon: TriangleAlert,
        tone: 'warning',
      },
      {
        key: 'adjustedCount',
        count: listAdjustedRows(plan).length,
        icon: Pencil,
        tone: 'accent',
      },
      {
        key: 'duplicateCount',
        count: duplicateRows.length,
        icon: CheckCheck,
        tone: 'success',
      },
    ] as const
  ).filter(badge => badge.count > 0);

  function getHeading(): string {
    if (needsEngineChoice(plan)) {
      return t('csvImport.preview.whichEngine');
    }
    return newRows.length > 0
      ? t(`csvImport.preview.heading.${recordType}`, {count: newRows.length})
      : t('csvImport.preview.nothingNew');
  }

  return (
    <Card>
      <View style={styles.summary}>
        <AppText variant="headline" role="heading">
          {getHeading()}
        </AppText>
        {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(({key, count, icon, tone}) => (
              <Badge
                key={key}
                icon={icon}
                tone={tone}
                label={t(`csvImport.preview.${key}`, {count})}
              />
            ))}
          </View>
        )}
        {ignoredColumnIndexes.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('csvImport.preview.ignoredColumns', {
              count: ignoredColumnIndexes.length,
              columns: ignoredColumnIndexes
                .map(index => getColumnName(table, index, t))
                .join(', '),
            })}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: {gap: SPACING.xs, padding: CARD_PADDING},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
