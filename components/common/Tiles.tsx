import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IsoDate} from '../../models/dates';
import {TONE_COLORS, type Tone} from '../../styles/colors';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {useFormatters} from './app-hooks';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** The leading graphic of a row. */
export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  const {content, container} = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[container]}]}>
      <Icon icon={icon} color={content} />
    </View>
  );
}

/** The leading graphic of a row in a list grouped by month: the day and its weekday. */
export function DateTile({date}: {date: IsoDate}): ReactElement {
  const colors = useColors();
  const {formatWeekday} = useFormatters();
  return (
    <View
      style={[
        styles.tile,
        styles.dateTile,
        {backgroundColor: colors.accentContainer},
      ]}>
      <AppText
        variant="heading"
        color="accent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {Number(date.slice(8))}
      </AppText>
      <AppText
        variant="badge"
        color="accent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.weekday}>
        {formatWeekday(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    minHeight: 40,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dateTile: {minWidth: 46, padding: SPACING.xs},
  weekday: {marginTop: -2},
});
