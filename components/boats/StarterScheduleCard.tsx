import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CARD_PADDING, RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';

/** Invites the owner of a boat without reminders to set them up. */
export function StarterScheduleCard({boatId}: {boatId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View>
        <AppText variant="title">{t('boats.schedule.invitationTitle')}</AppText>
        <AppText variant="caption">
          {t('boats.schedule.invitationMessage')}
        </AppText>
      </View>
      <Button
        icon={ListChecks}
        label={t('boats.schedule.starter')}
        onPress={() => navigation.navigate('ScheduleTemplates', {boatId})}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentContainer,
  },
}));
