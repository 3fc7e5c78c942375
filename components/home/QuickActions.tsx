import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {ButtonGrid} from './ButtonGrid';
import {useIsNarrowScreen} from './use-is-narrow-screen';

export function QuickActions(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const icon = useIsNarrowScreen() ? undefined : Plus;
  return (
    <ButtonGrid>
      <Button
        size="compact"
        icon={icon}
        label={t('home.quickActions.service')}
        accessibilityLabel={t('home.quickActions.serviceLabel')}
        onPress={() => navigation.navigate('ServiceEdit', {})}
      />
      <Button
        size="compact"
        icon={icon}
        label={t('home.quickActions.trip')}
        accessibilityLabel={t('home.quickActions.tripLabel')}
        onPress={() => navigation.navigate('TripEdit', {})}
      />
      <Button
        size="compact"
        icon={icon}
        label={t('home.quickActions.expense')}
        accessibilityLabel={t('home.quickActions.expenseLabel')}
        onPress={() => navigation.navigate('ExpenseEdit', {})}
      />
    </ButtonGrid>
  );
}
