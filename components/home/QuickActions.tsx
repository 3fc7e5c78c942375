import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {Button} from '../common/Button';

export function QuickActions(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <Button
        icon={Plus}
        label={t('home.quickActions.service')}
        accessibilityLabel={t('home.quickActions.serviceLabel')}
        onPress={() => navigation.navigate('ServiceEdit', {})}
        style={styles.action}
      />
      <Button
        icon={Plus}
        label={t('home.quickActions.trip')}
        accessibilityLabel={t('home.quickActions.tripLabel')}
        onPress={() => navigation.navigate('TripEdit', {})}
        style={styles.action}
      />
      <Button
        icon={Plus}
        label={t('home.quickActions.expense')}
        accessibilityLabel={t('home.quickActions.expenseLabel')}
        onPress={() => navigation.navigate('ExpenseEdit', {})}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  // A button is as wide as its label needs, so a long label wraps the row and not the word.
  action: {flexGrow: 1, minWidth: '26%'},
});
