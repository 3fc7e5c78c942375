import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {suggestPlaces} from '../../models/trips/places';
import type {TripFormValues} from '../../models/trips/trip-form';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {Chip} from '../common/Chip';
import {TextField, type TextFieldProps} from '../common/form/TextField';

interface PlaceFieldProps extends Omit<
  TextFieldProps<TripFormValues>,
  'control'
> {
  name: 'fromName' | 'toName';
  recentPlaces: readonly string[];
}

/** A place name, with the recent places that match it as chips. */
export function PlaceField({
  recentPlaces,
  ...fieldProps
}: PlaceFieldProps): ReactElement {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<TripFormValues>();
  const {name, label} = fieldProps;
  const suggestions = suggestPlaces(recentPlaces, useWatch({control, name}));
  return (
    <View>
      <TextField
        {...fieldProps}
        control={control}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}>
          {suggestions.map(placeName => (
            <Chip
              key={placeName}
              kind="button"
              background="surface"
              label={placeName}
              accessibilityLabel={t('common.fieldValue', {
                label,
                value: placeName,
              })}
              onPress={() =>
                setValue(name, placeName, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: SPACING.sm,
  },
});
