import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ServiceFormValues} from '../../models/maintenance/service-form';
import {CARD_PADDING, RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';

interface SuccessorPreviewProps {
  text: string;
  hasOriginChoice: boolean;
}

/** Says when the reminder that is being marked done is next due. */
export function SuccessorPreview({
  text,
  hasOriginChoice,
}: SuccessorPreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon icon={RotateCw} />
      <View style={styles.texts}>
        <AppText>{text}</AppText>
        {hasOriginChoice && (
          <View style={styles.originChoice}>
            <RepeatOriginButton />
          </View>
        )}
      </View>
    </View>
  );
}

/** Switches the date from which the months of every successor are counted. */
export function RepeatOriginButton(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ServiceFormValues>();
  const {field} = useController({control, name: 'repeatOrigin'});
  const otherOrigin = field.value === 'dueDate' ? 'serviceDate' : 'dueDate';
  return (
    <Button
      variant="text"
      size="small"
      label={t(`maintenance.serviceForm.countFrom.${otherOrigin}`)}
      onPress={() => field.onChange(otherOrigin)}
    />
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
  texts: {flex: 1, paddingVertical: SPACING.md},
  // The margin offsets the touch target, which is taller than its label.
  originChoice: {alignItems: 'flex-start', marginVertical: -SPACING.sm},
}));
