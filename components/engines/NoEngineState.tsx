import Gauge from 'lucide-react-native/icons/gauge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common/EmptyState';

/** What a screen shows when its engine was deleted, possibly on another device. */
export function NoEngineState(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Gauge}
      title={t('engines.missing.title')}
      message={t('engines.missing.message')}
    />
  );
}
