import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {parseCsvTable} from '../../models/csv-import/parse-table';
import type {
  ImportPlan,
  ImportRequest,
} from '../../models/csv-import/plan/import-plan';
import {planImport} from '../../store/csv-import/import-thunks';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {useAppDispatch, useAppSelector, useServices} from '../common/app-hooks';
import type {ImportSetup} from './import-setup';

export interface ImportPreview {
  request: ImportRequest;
  plan: ImportPlan;
}

/** The plan does not follow the store, or its rows would turn into duplicates while they are saved. */
export function useImportPreview(
  {file, recordType, mapping, formatChoices, targetChoices}: ImportSetup,
  boatId: string,
): ImportPreview {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatTag} = useServices().locale;
  const {currency, fuelUnit} = useAppSelector(selectAccountSettings);

  const parsedTable = useMemo(
    () =>
      parseCsvTable(file.table, mapping, {
        recordType,
        locale: formatTag,
        defaultCurrency: currency,
        defaultFromName: t('csvImport.unknownDeparture'),
        fuelUnit,
        ...formatChoices,
      }),
    [
      file,
      mapping,
      recordType,
      formatTag,
      currency,
      fuelUnit,
      formatChoices,
      t,
    ],
  );

  return useMemo(() => {
    const request = {parsedTable, boatId, choices: targetChoices};
    return {request, plan: dispatch(planImport(request))};
  }, [parsedTable, boatId, targetChoices, dispatch]);
}
