import {useNavigation} from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Expense} from '../../models/records';
import {
  selectExpenseSource,
  selectHasReceipt,
} from '../../store/expenses/link-selectors';
import {selectRowBoatName} from '../../store/records/boat-selection';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Icon} from '../common/Icon';
import {joinDetails} from '../common/join-details';
import {Row, RowFigure} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {CATEGORY_ICONS} from './category-options';
import {getExpenseTitle, isLongAmount} from './expense-text';

export const ExpenseRow = memo(function ({
  expense,
}: {
  expense: Expense;
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatShortDate} = useFormatters();
  const navigation = useNavigation();
  const boatName = useAppSelector(state =>
    selectRowBoatName(state, expense.boatId),
  );
  const hasReceipt = useAppSelector(state => selectHasReceipt(state, expense));
  const ownTitle = useAppSelector(state =>
    getExpenseTitle(expense, selectExpenseSource(state, expense)),
  );

  const category = t(`expenses.categories.${expense.category}`);
  const title = ownTitle ?? category;
  // Without the year, which the group's heading shows.
  const date = formatShortDate(expense.date, expense.date);
  const details = joinDetails(date, ownTitle && category, boatName);
  const amount = formatMoney(expense.amountCents, expense.currency);

  return (
    <Row
      leading={<IconTile icon={CATEGORY_ICONS[expense.category]} />}
      title={title}
      subtitle={details}
      trailing={
        <>
          <RowFigure>{amount}</RowFigure>
          {hasReceipt && <Icon icon={Paperclip} color="textMuted" size={14} />}
        </>
      }
      isTrailingStacked={isLongAmount(amount)}
      accessibilityLabel={joinDetails(
        title,
        amount,
        details,
        hasReceipt && t('expenses.hasReceipt'),
      )}
      onPress={() =>
        navigation.navigate('ExpenseEdit', {expenseId: expense.id})
      }
    />
  );
});
