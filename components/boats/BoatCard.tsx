import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ATTENTION_KINDS,
  isBoatArchived,
  type AttentionCounts,
  type BoatSummary,
} from '../../models/boats/fleet';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import type {HomeNavigation} from '../home/routes';
import {STATE_APPEARANCE} from '../maintenance/state-appearance';
import {formatBoatModel, formatYearSpend} from './boat-text';
import {BoatThumbnail} from './BoatThumbnail';

const APPEARANCE_BY_KIND = {
  overdue: STATE_APPEARANCE.overdue,
  due: STATE_APPEARANCE.due,
  expired: {icon: FileX, tone: 'error'},
  expiring: {icon: FileClock, tone: 'warning'},
} as const;

function AttentionBadges({counts}: {counts: AttentionCounts}): ReactElement {
  const {t} = useTranslation();
  const kinds = ATTENTION_KINDS.filter(kind => counts[kind] > 0);
  return (
    <View style={styles.badges}>
      {kinds.map(kind => (
        <Badge
          key={kind}
          {...APPEARANCE_BY_KIND[kind]}
          label={t(`boats.fleet.counts.${kind}`, {count: counts[kind]})}
        />
      ))}
      {kinds.length === 0 && (
        <Badge
          icon={CircleCheck}
          tone="success"
          label={t('boats.fleet.nothingDue')}
        />
      )}
    </View>
  );
}

// Compared by value, because a change to any boat's records rebuilds every summary.
export const BoatCard = memo(function ({
  boat,
  counts,
  yearSpend,
}: BoatSummary): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation<HomeNavigation>();
  const modelText = formatBoatModel(boat);
  return (
    <Touchable
      onPress={() => navigation.navigate('BoatDetail', {boatId: boat.id})}
      style={styles.card}>
      <View style={styles.identity}>
        <BoatThumbnail boat={boat} />
        <View style={styles.texts}>
          <AppText variant="heading">{boat.name}</AppText>
          {modelText !== '' && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {modelText}
            </AppText>
          )}
          <AppText
            variant="label"
            color={yearSpend.length > 0 ? 'text' : 'textMuted'}>
            {formatYearSpend(yearSpend, t, formatters)}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </View>
      {!isBoatArchived(boat) && <AttentionBadges counts={counts} />}
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: CARD_PADDING},
  identity: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1, gap: 2},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
