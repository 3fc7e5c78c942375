import {RootStack} from '../routes';
import {CopyRemindersScreen} from './CopyRemindersScreen';
import {ScheduleTemplatesScreen} from './ScheduleTemplatesScreen';

export const templateModals = (
  <>
    <RootStack.Screen
      name="ScheduleTemplates"
      component={ScheduleTemplatesScreen}
    />
    <RootStack.Screen name="CopyReminders" component={CopyRemindersScreen} />
  </>
);
