import {useNavigation} from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectToday} from '../../store/device/device-slice';
import {selectVisibleEngineStatuses} from '../../store/engines/engine-status-selectors';
import {selectDefaultBoatId} from '../../store/records/boat-selection';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics';
import {createThemedStyles, useHasLargeText} from '../../styles/theme';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {formatHoursSummary} from './hours-summary';
import {useIsNarrowScreen} from './use-is-narrow-screen';

/** The engine hours of the boats chosen in the switcher, on the header's colour. */
export function HoursPanel(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const today = useAppSelector(selectToday);
  const boatId = useAppSelector(selectDefaultBoatId);
  const statuses = useAppSelector(selectVisibleEngineStatuses);
  const engineIds = statuses.map(({engine}) => engine.id);
  const hasEngine = engineIds.length > 0;
  if (!hasEngine && boatId === null) {
    return null;
  }

  function openForm(): void {
    if (hasEngine) {
      navigation.navigate('UpdateHours', {engineIds});
    } else if (boatId !== null) {
      navigation.navigate('EngineEdit', {boatId});
    }
  }

  const {lines, caption} = formatHoursSummary(statuses, {
    isOneBoatShown: boatId !== null,
    today,
    t,
    formatters,
  });
  return (
    <View style={styles.panel}>
      <View style={[styles.content, !isStacked && styles.row]}>
        <View style={[styles.row, !isStacked && styles.fill]}>
          {!isNarrowScreen && (
            <Icon icon={Gauge} color="onBrandMuted" size={26} />
          )}
          <View accessible style={styles.fill}>
            {lines.map(({figure, label}, index) => (
              <View key={index} style={styles.line}>
                <AppText
                  variant={lines.length > 1 ? 'title' : 'heading'}
                  color="onBrand"
                  isTabular={lines.length > 1}>
                  {figure}
                </AppText>
                <AppText
                  variant="caption"
                  color="onBrand"
                  numberOfLines={1}
                  style={styles.fill}>
                  {label}
                </AppText>
              </View>
            ))}
            <AppText variant="caption" color="onBrandMuted">
              {caption}
            </AppText>
          </View>
        </View>
        <Button
          variant="brandTonal"
          size="small"
          label={t(hasEngine ? 'engines.update.title' : 'engines.add')}
          onPress={openForm}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {backgroundColor: colors.brand},
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  line: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  fill: {flex: 1},
}));
