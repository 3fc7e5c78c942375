import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ServiceFormValues} from '../../models/maintenance/service-form';
import type {Reminder} from '../../models/records';
import {CARD_PADDING, RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {useNextDueText} from './use-next-due-text';

interface SuccessorPreviewProps {
  /** The repeating reminders that the service completes. */
  reminders: readonly Reminder[];
  showsTitles: boolean;
}

/** Says when each reminder is next due, and switches the date from which months are counted. */
export function SuccessorPreview({
  reminders,
  showsTitles,
}: SuccessorPreviewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const getNextDueText = useNextDueText();
  const {control} = useFormContext<ServiceFormValues>();
  const date = useWatch({control, name: 'date'});
  const {field} = useController({control, name: 'repeatOrigin'});
  const otherOrigin = field.value === 'dueDate' ? 'serviceDate' : 'dueDate';
  const hasOriginChoice = reminders.some(
    ({repeatMonths, dueDate}) => repeatMonths !== null && dueDate !== date,
  );

  return (
    <View style={styles.card}>
      <Icon icon={RotateCw} />
      <View style={styles.texts}>
        {reminders.map(reminder => (
          <View key={reminder.id}>
            {showsTitles && <AppText variant="label">{reminder.title}</AppText>}
            <AppText>{getNextDueText(reminder)}</AppText>
          </View>
        ))}
        {hasOriginChoice && (
          <Button
            variant="text"
            size="small"
            label={t(`maintenance.serviceForm.countFrom.${otherOrigin}`)}
            onPress={() => field.onChange(otherOrigin)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentContainer,
  },
  texts: {flex: 1, gap: SPACING.sm, paddingVertical: SPACING.md},
  // The margins offset the touch target, which is taller than its label.
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.sm,
  },
}));
