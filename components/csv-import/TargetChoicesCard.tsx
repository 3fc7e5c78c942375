import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  NEW_ENGINE,
  type EngineAssignment,
} from '../../models/csv-import/plan/engine-assignments';
import type {
  ImportPlan,
  TargetChoices,
} from '../../models/csv-import/plan/import-plan';
import {getEngineName} from '../../models/engines/engine-text';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {selectBoats} from '../../store/records/boat-selection';
import {useAppSelector, useRecord} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {SwitchRow} from '../common/SwitchRow';
import {SheetChoice} from './ChoiceControls';
import {getExcerpt} from './import-text';

// A wrongly mapped column can give every row its own boat or engine.
const MAX_CHOICE_COUNT = 100;

interface TargetChoicesCardProps {
  plan: ImportPlan;
  /** The boat chosen for the import. */
  boatId: string;
  choices: TargetChoices;
  showsErrors: boolean;
  onChange: (choices: TargetChoices) => void;
}

/** Shows which boats and engines the file's rows go to, and lets the user change them. */
export function TargetChoicesCard({
  plan,
  boatId,
  choices,
  showsErrors,
  onChange,
}: TargetChoicesCardProps): ReactElement | null {
  const {t} = useTranslation();
  const boats = useAppSelector(selectBoats);
  const chosenBoat = useRecord('boat', boatId);
  const boatAssignments = [...plan.boatIdByName].filter(
    ([name, id]) => name !== chosenBoat?.name || id !== boatId,
  );
  const engineAssignments = plan.engineAssignments.filter(
    assignment => !assignment.isCertain,
  );
  const choiceCount = boatAssignments.length + engineAssignments.length;
  const boatOptions = [
    ...boats.map(boat => ({value: boat.id, label: boat.name})),
    {value: null, label: t('csvImport.choices.skipRows')},
  ];

  if (choiceCount === 0 && plan.usesMeterHours === null) {
    return null;
  }
  if (choiceCount > MAX_CHOICE_COUNT) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('csvImport.choices.tooManyNames')}
      />
    );
  }
  return (
    <Card>
      {boatAssignments.map(([name, assignedBoatId]) => (
        <SheetChoice
          key={name}
          label={t('csvImport.choices.boat', {name: getExcerpt(name)})}
          options={boatOptions}
          value={assignedBoatId}
          onChange={id =>
            onChange({
              ...choices,
              boatIdByName: new Map(choices.boatIdByName).set(name, id),
            })
          }
        />
      ))}
      {engineAssignments.map(assignment => (
        <EngineChoice
          key={assignment.key}
          assignment={assignment}
          showsError={showsErrors}
          onChange={target =>
            onChange({
              ...choices,
              engineTargetByKey: new Map(choices.engineTargetByKey).set(
                assignment.key,
                target,
              ),
            })
          }
        />
      ))}
      {plan.usesMeterHours !== null && (
        <SwitchRow
          label={t('csvImport.choices.usesMeterHours')}
          description={t('csvImport.choices.usesMeterHoursHint')}
          isOn={plan.usesMeterHours}
          onChange={usesMeterHours => onChange({...choices, usesMeterHours})}
        />
      )}
    </Card>
  );
}

interface EngineChoiceProps {
  assignment: EngineAssignment;
  showsError: boolean;
  onChange: (target: string) => void;
}

function EngineChoice({
  assignment: {boatId, engineName, target},
  showsError,
  onChange,
}: EngineChoiceProps): ReactElement {
  const {t} = useTranslation();
  const boat = useRecord('boat', boatId)?.name ?? '';
  const engines = useAppSelector(state => selectBoatEngines(state, boatId));
  return (
    <SheetChoice
      label={
        engineName === null
          ? t('csvImport.choices.unnamedEngine', {boat})
          : t('csvImport.choices.engine', {boat, name: getExcerpt(engineName)})
      }
      options={[
        ...engines.map(engine => ({
          value: engine.id,
          label: getEngineName(engine, t),
        })),
        {value: NEW_ENGINE, label: t('csvImport.choices.newEngine')},
      ]}
      value={target ?? ''}
      error={
        showsError && target === null
          ? t('csvImport.choices.engineRequired')
          : undefined
      }
      onChange={onChange}
    />
  );
}
