import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BoatIllustration} from '../../assets/BoatIllustration';
import {selectBoats} from '../../store/records/boat-selection';
import {selectIsRestored} from '../../store/sync/sync-slice';
import {SPACING} from '../../styles/metrics';
import {useAppSelector} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {NoBoatState} from '../common/NoBoatState';
import {HomeLayout} from './HomeLayout';
import {ShortcutGrid} from './ShortcutGrid';

/** Home for an account that has no boat, or only archived ones. */
export function EmptyHome(): ReactElement {
  const {t} = useTranslation();
  const hasBoat = useAppSelector(state => selectBoats(state).length > 0);
  // Until the first pull has ended, the account may have boats that are not on this phone.
  const isNewAccount = useAppSelector(selectIsRestored) && !hasBoat;
  return (
    <HomeLayout>
      {isNewAccount ? (
        <Welcome />
      ) : (
        <NoBoatState message={t('home.welcome.message')} />
      )}
      {hasBoat && <ShortcutGrid />}
    </HomeLayout>
  );
}

function Welcome(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.welcome}>
      <View style={styles.illustration}>
        <BoatIllustration />
      </View>
      <View style={styles.texts}>
        <AppText variant="headline" role="heading" isCentered>
          {t('home.welcome.title')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('home.welcome.message')}
        </AppText>
      </View>
      <Button
        label={t('common.noBoat.action')}
        onPress={() => navigation.navigate('BoatEdit', {})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  illustration: {aspectRatio: 1.9, borderRadius: 24, overflow: 'hidden'},
  texts: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});
