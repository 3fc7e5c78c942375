import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

/** Announces automatic GPS logging, which is not available. */
export function AutoLoggingRow(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable disabled style={styles.row}>
      <Icon icon={MapPinOff} color="textMuted" size={18} />
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {t('trips.autoLogging')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.sm,
  },
  label: {flex: 1},
}));
