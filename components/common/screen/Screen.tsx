import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectHasUnstoredChanges} from '../../../store/device/device-slice';
import {retryStorageWrite} from '../../../store/device/device-task';
import {createThemedStyles} from '../../../styles/theme';
import {useAppDispatch, useAppSelector} from '../app-hooks';
import {Banner} from '../Banner';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** The frame of every screen of an open account: the header, and a banner while a write has failed. */
export function Screen({children, ...headerProps}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasUnstoredChanges = useAppSelector(selectHasUnstoredChanges);
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {hasUnstoredChanges && (
        <Banner
          shape="strip"
          tone="error"
          icon={TriangleAlert}
          message={t('common.storage.unstoredChanges')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => dispatch(retryStorageWrite()),
          }}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
