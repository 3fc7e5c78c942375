import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Minus from 'lucide-react-native/icons/minus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  assignColumn,
  findMissingField,
  type ColumnMapping,
} from '../../models/csv-import/column-mapping';
import {listColumnCells} from '../../models/csv-import/read-table';
import {getPrimaryAlias} from '../../models/csv/aliases';
import {CSV_FIELDS, type CsvField} from '../../models/csv/columns';
import {HEADER_ALIASES} from '../../models/csv/header-aliases';
import {useServices} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {joinDetails} from '../common/join-details';
import {OptionSheet} from '../common/OptionSheet';
import {Row} from '../common/Row';
import {ScrollContent} from '../common/screen/ScrollContent';
import type {ImportSetup} from './import-setup';
import {getColumnName, getExcerpt} from './import-text';
import {StepScreen} from './StepScreen';

const SAMPLE_CELL_COUNT = 2;

interface MappingStepProps {
  setup: ImportSetup;
  isBusy: boolean;
  onMappingChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
}

export function MappingStep({
  setup: {
    file: {table},
    recordType,
    mapping,
  },
  isBusy,
  onMappingChange,
  onContinue,
}: MappingStepProps): ReactElement {
  const {t} = useTranslation();
  const {language} = useServices().locale;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const missingField = findMissingField(mapping, recordType);

  function getFieldLabel(field: CsvField | null): string {
    return field
      ? getPrimaryAlias(HEADER_ALIASES[field], language)
      : t('csvImport.mapping.notImported');
  }

  function renderColumn(
    field: CsvField | null,
    index: number,
  ): ReactElement | null {
    const sampleCells = listColumnCells(table, index, SAMPLE_CELL_COUNT);
    if (sampleCells.length === 0 && field === null) {
      return null;
    }
    const columnName = getColumnName(table, index, t);
    const fieldLabel = getFieldLabel(field);
    return (
      <Row
        key={index}
        title={columnName}
        subtitle={getExcerpt(joinDetails(...sampleCells))}
        trailing={
          <Badge
            icon={field ? ArrowRight : Minus}
            tone={field ? 'accent' : 'neutral'}
            label={fieldLabel}
          />
        }
        accessibilityLabel={t('common.fieldValue', {
          label: columnName,
          value: fieldLabel,
        })}
        hasChevron
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  return (
    <StepScreen
      step="mapping"
      errorMessage={
        isSubmitted && missingField
          ? t('csvImport.mapping.missingColumn', {
              field: getFieldLabel(missingField),
            })
          : null
      }
      action={
        <Button
          label={t('csvImport.continue')}
          isBusy={isBusy}
          onPress={missingField ? () => setIsSubmitted(true) : onContinue}
        />
      }>
      <ScrollContent>
        <AppText color="textMuted">{t('csvImport.mapping.intro')}</AppText>
        <Card>{mapping.map(renderColumn)}</Card>
      </ScrollContent>
      {editedIndex !== null && (
        <OptionSheet<CsvField | null>
          label={getColumnName(table, editedIndex, t)}
          options={[null, ...CSV_FIELDS[recordType]].map(field => ({
            value: field,
            label: getFieldLabel(field),
          }))}
          value={mapping[editedIndex] ?? null}
          onChange={field =>
            onMappingChange(
              assignColumn(mapping, editedIndex, field, recordType),
            )
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </StepScreen>
  );
}
