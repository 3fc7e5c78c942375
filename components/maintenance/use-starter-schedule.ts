import {useNavigation} from '@react-navigation/native';
import {
  selectActiveBoats,
  selectDefaultBoatId,
} from '../../store/records/boat-selection';
import {useAppStore} from '../common/app-hooks';

/** Returns the function that opens the starter schedule for the default boat, or else the first active one. */
export function useStarterSchedule(): () => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return () => {
    const state = store.getState();
    const boatId =
      selectDefaultBoatId(state) ?? selectActiveBoats(state)[0]?.id;
    if (boatId) {
      navigation.navigate('ScheduleTemplates', {boatId});
    }
  };
}
