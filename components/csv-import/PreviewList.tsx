import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SkippedLine} from '../../models/csv-import/parse-table';
import {
  listAdjustedRows,
  type ImportPlan,
  type PlannedRow,
} from '../../models/csv-import/plan/import-plan';
import type {CsvTable} from '../../models/csv-import/read-table';
import {SPACING} from '../../styles/metrics';
import {ChipGroup} from '../common/ChipGroup';
import {RecordList} from '../common/list/RecordList';
import {PlannedRecordRow, SkippedLineRow} from './PreviewRows';

type ListName = 'new' | 'skipped' | 'adjusted' | 'duplicate';

interface RowList {
  name: ListName;
  items: readonly (PlannedRow | SkippedLine)[];
}

interface PreviewListProps {
  plan: ImportPlan;
  table: CsvTable;
  /** The cards above the rows. */
  children: ReactNode;
}

function getFilledLists(plan: ImportPlan): RowList[] {
  const lists: RowList[] = [
    {name: 'new', items: plan.newRows},
    {name: 'skipped', items: plan.skippedLines},
    {name: 'adjusted', items: listAdjustedRows(plan)},
    {name: 'duplicate', items: plan.duplicateRows},
  ];
  return lists.filter(list => list.items.length > 0);
}

export function PreviewList({
  plan,
  table,
  children,
}: PreviewListProps): ReactElement {
  const {t} = useTranslation();
  const [chosenName, setChosenName] = useState<ListName>('new');
  const lists = useMemo(() => getFilledLists(plan), [plan]);
  const cellsByLineNumber = useMemo(
    () =>
      new Map(
        [...table.rowsAboveHeader, ...table.rows].map(row => [
          row.lineNumber,
          row.cells,
        ]),
      ),
    [table],
  );
  const visibleList = lists.find(list => list.name === chosenName) ?? lists[0];

  return (
    <RecordList
      items={visibleList?.items ?? []}
      getItemId={item => String(item.lineNumber)}
      renderRow={item =>
        'record' in item ? (
          <PlannedRecordRow row={item} plan={plan} />
        ) : (
          <SkippedLineRow
            line={item}
            cells={cellsByLineNumber.get(item.lineNumber) ?? []}
            table={table}
          />
        )
      }
      header={
        <View style={styles.header}>
          {children}
          <ChipGroup
            label={t('csvImport.preview.lists.label')}
            options={lists.map(({name, items}) => ({
              value: name,
              label: t(`csvImport.preview.lists.${name}`, {
                total: items.length,
              }),
            }))}
            value={visibleList?.name ?? chosenName}
            onChange={setChosenName}
          />
        </View>
      }
      // A table has at least one row, and each row is in a list.
      emptyState={<View />}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
});
