import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatHours} from '../../models/engines/engine-text';
import type {ServiceKind} from '../../models/maintenance/service-history';
import type {ServiceRecord} from '../../models/records';
import {selectOwnerAttachments} from '../../store/files/file-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Icon} from '../common/Icon';
import {joinDetails} from '../common/join-details';
import {Row, RowFigure} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {isLongAmount} from '../expenses/expense-text';
import {useOwnerLabel} from './use-owner-label';

const ICON_BY_KIND: Record<ServiceKind, LucideIcon> = {
  routine: RotateCw,
  repair: Wrench,
  inspection: ClipboardCheck,
};

export const ServiceRow = memo(function ({
  service,
}: {
  service: ServiceRecord;
}): ReactElement {
  const {id, date, kind, costCents, engineHours} = service;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const receiptCount = useAppSelector(
    state => selectOwnerAttachments(state, id).length,
  );
  const cost =
    costCents === null
      ? null
      : formatters.formatMoney(costCents, service.currency);
  const subtitleLines = [
    // The heading of the group gives the year.
    joinDetails(
      formatters.formatShortDate(date, date),
      t(`maintenance.kinds.${kind}`),
    ),
    joinDetails(
      useOwnerLabel(service),
      engineHours !== null && formatHours(engineHours, t, formatters),
    ),
  ];

  return (
    <Row
      leading={<IconTile icon={ICON_BY_KIND[kind]} />}
      title={service.title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailing={
        <>
          {cost !== null && <RowFigure>{cost}</RowFigure>}
          {receiptCount > 0 && (
            <View
              role="img"
              aria-label={t('maintenance.history.receiptCount', {
                count: receiptCount,
              })}
              style={styles.receiptMark}>
              <Icon icon={Paperclip} color="textMuted" size={15} />
            </View>
          )}
        </>
      }
      isTrailingStacked={cost !== null && isLongAmount(cost)}
      onPress={() => navigation.navigate('ServiceEdit', {serviceId: id})}
    />
  );
});

const styles = StyleSheet.create({
  receiptMark: {marginTop: 2},
});
