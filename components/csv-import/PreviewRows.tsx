import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SkippedLine} from '../../models/csv-import/parse-table';
import type {
  ImportPlan,
  PlannedRow,
} from '../../models/csv-import/plan/import-plan';
import type {CsvTable} from '../../models/csv-import/read-table';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {useAppSelector, useFormatters, useRecord} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Row, RowFigure} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {formatSkipReason, getExcerpt, LONG_EXCERPT_LENGTH} from './import-text';
import {describeRecord} from './record-description';

interface PlannedRecordRowProps {
  row: PlannedRow;
  plan: ImportPlan;
}

export const PlannedRecordRow = memo(function PlannedRecordRowView({
  row: {record, adjustments},
  plan,
}: PlannedRecordRowProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {fuelUnit} = useAppSelector(selectAccountSettings);
  const boat = useRecord('boat', record.boatId);
  const storedEngines = useAppSelector(state =>
    selectBoatEngines(state, record.boatId),
  );
  const {icon, title, lines, figure} = describeRecord(plan.recordType, record, {
    t,
    formatters,
    fuelUnit,
    engines: [...storedEngines, ...plan.newEngines],
    boatName: plan.boatIdByName.size > 0 ? boat?.name : undefined,
  });

  return (
    <Row
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={
        <>
          {lines.filter(Boolean).join('\n')}
          {adjustments.map(code => (
            <AppText key={code} variant="label" color="accent">
              {`\n${t(`csvImport.adjustments.${code}`)}`}
            </AppText>
          ))}
        </>
      }
      trailing={figure && <RowFigure>{figure}</RowFigure>}
    />
  );
});

interface SkippedLineRowProps {
  line: SkippedLine;
  cells: readonly string[];
  table: CsvTable;
}

export const SkippedLineRow = memo(function SkippedLineRowView({
  line,
  cells,
  table,
}: SkippedLineRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row
      leading={<IconTile icon={TriangleAlert} tone="warning" />}
      title={t('csvImport.preview.line', {lineNumber: line.lineNumber})}
      subtitle={
        <>
          <AppText variant="label" color="warning">
            {formatSkipReason(line, cells, table, t)}
          </AppText>
          {`\n${getExcerpt(cells.filter(Boolean).join('\n'), LONG_EXCERPT_LENGTH)}`}
        </>
      }
    />
  );
});
