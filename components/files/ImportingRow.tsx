import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../styles/theme';
import {Row} from '../common/Row';

/** Shown while files are picked, checked and converted. */
export function ImportingRow(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Row
      leading={<ActivityIndicator color={colors.accent} aria-hidden />}
      title={t('files.importing')}
      titleColor="textMuted"
    />
  );
}
