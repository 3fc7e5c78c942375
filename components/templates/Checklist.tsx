import type {ReactElement} from 'react';
import {toggleItem} from '../../models/collections';
import {Card} from '../common/Card';
import {CheckboxRow} from '../common/CheckboxRow';
import {GroupHeading} from '../common/Headings';
import type {Option} from '../common/option';

interface ChecklistProps {
  title: string;
  /** The label of the row that ticks every option. */
  selectAllLabel: string;
  options: readonly Option<string>[];
  selectedValues: readonly string[];
  onChange: (selectedValues: string[]) => void;
}

export function Checklist({
  title,
  selectAllLabel,
  options,
  selectedValues,
  onChange,
}: ChecklistProps): ReactElement {
  const allValues = options.map(option => option.value);
  return (
    <>
      <GroupHeading>{title}</GroupHeading>
      <Card>
        {options.length > 1 && (
          <CheckboxRow
            label={selectAllLabel}
            isChecked={allValues.every(value => selectedValues.includes(value))}
            onChange={isChecked => onChange(isChecked ? allValues : [])}
          />
        )}
        {options.map(({value, label, description}) => (
          <CheckboxRow
            key={value}
            label={label}
            description={description}
            isChecked={selectedValues.includes(value)}
            onChange={() => onChange(toggleItem(selectedValues, value))}
          />
        ))}
      </Card>
    </>
  );
}
