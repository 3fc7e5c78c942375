import {RootStack} from '../routes';
import {EngineEditScreen} from './EngineEditScreen';
import {EngineReadingsScreen} from './EngineReadingsScreen';
import {MeterReplacementScreen} from './MeterReplacementScreen';
import {ReadingEditScreen} from './ReadingEditScreen';
import {UpdateHoursScreen} from './UpdateHoursScreen';

export const engineModals = (
  <>
    <RootStack.Screen name="EngineEdit" component={EngineEditScreen} />
    <RootStack.Screen name="UpdateHours" component={UpdateHoursScreen} />
    <RootStack.Screen name="EngineReadings" component={EngineReadingsScreen} />
    <RootStack.Screen name="ReadingEdit" component={ReadingEditScreen} />
    <RootStack.Screen
      name="MeterReplacement"
      component={MeterReplacementScreen}
    />
  </>
);
