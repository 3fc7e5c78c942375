import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  createBoat,
  createBoatFormSchema,
  getBoatFormValues,
  type BoatFields,
} from '../../models/boats/boat-form';
import {toIsoDateTime} from '../../models/dates';
import {upsertRecord} from '../../models/record-changes';
import {commitChanges} from '../../store/records/commit-changes';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {
  useAppDispatch,
  useAppSelector,
  useFormatters,
  useServices,
} from '../common/app-hooks';
import {Card} from '../common/Card';
import {Columns} from '../common/Columns';
import {FormScreen} from '../common/form/FormScreen';
import {NumberField, TextField} from '../common/form/TextField';
import {useRecordEditor} from '../common/form/use-record-editor';
import {useSchemaContext} from '../common/form/use-schema-context';
import {GroupHeading} from '../common/Headings';
import type {ModalScreenProps} from '../routes';
import {BoatThumbnail} from './BoatThumbnail';

export function BoatEditScreen({
  navigation,
  route,
}: ModalScreenProps<'BoatEdit'>): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  // Fixed while the form is open: a setting synced from another device must not reinterpret typed text.
  const [{lengthUnit}] = useState(useAppSelector(selectAccountSettings));
  const {
    isNew,
    initialRecord: boat,
    applyEdits,
  } = useRecordEditor('boat', route.params.boatId, id =>
    createBoat(id, toIsoDateTime(clock.getNow())),
  );
  const form = useForm({
    resolver: zodResolver(
      createBoatFormSchema(useSchemaContext(), boat, lengthUnit),
    ),
    defaultValues: getBoatFormValues(boat, lengthUnit, useFormatters()),
  });
  const {control} = form;

  function saveBoat(fields: BoatFields): Promise<void> {
    const editedBoat = applyEdits({
      ...fields,
      updatedAt: toIsoDateTime(clock.getNow()),
    });
    return dispatch(commitChanges([upsertRecord('boat', editedBoat)]));
  }

  function openBoatDetail(): void {
    navigation.popTo('Tabs', {
      screen: 'HomeTab',
      params: {screen: 'BoatDetail', params: {boatId: boat.id}, initial: false},
    });
  }

  return (
    <FormScreen
      title={t(isNew ? 'boats.form.newTitle' : 'boats.form.editTitle')}
      form={form}
      onSave={saveBoat}
      onSaved={isNew ? openBoatDetail : undefined}>
      <Card>
        <View style={styles.identity}>
          <BoatThumbnail boat={boat} />
          <View style={styles.nameField}>
            <TextField
              control={control}
              name="name"
              label={t('boats.fields.name')}
              placeholder={t('boats.form.examples.name')}
              hint={isNew ? t('boats.form.nameHint') : null}
              autoCapitalize="words"
              autoCorrect={false}
              autoFocus={isNew}
              nextField="make"
            />
          </View>
        </View>
      </Card>
      <GroupHeading>{t('boats.form.buildGroup')}</GroupHeading>
      <Card>
        <Columns>
          <TextField
            control={control}
            name="make"
            label={t('boats.fields.make')}
            placeholder={t('boats.form.examples.make')}
            autoCapitalize="words"
            autoCorrect={false}
            nextField="model"
          />
          <TextField
            control={control}
            name="model"
            label={t('boats.fields.model')}
            placeholder={t('boats.form.examples.model')}
            autoCapitalize="words"
            autoCorrect={false}
            nextField="year"
          />
        </Columns>
        <Columns>
          <NumberField
            control={control}
            name="year"
            label={t('boats.fields.year')}
            placeholder={t('boats.form.examples.year')}
            inputMode="numeric"
            nextField="lengthM"
          />
          <NumberField
            control={control}
            name="lengthM"
            label={t('boats.fields.lengthIn', {
              unit: t(`common.units.${lengthUnit}`),
            })}
            placeholder={t(`boats.form.examples.length.${lengthUnit}`)}
            nextField="registrationNo"
          />
        </Columns>
      </Card>
      <GroupHeading>{t('boats.form.papersGroup')}</GroupHeading>
      <Card>
        <TextField
          control={control}
          name="registrationNo"
          label={t('boats.fields.registrationNo')}
          placeholder={t('boats.form.examples.registrationNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          nextField="hullId"
        />
        <TextField
          control={control}
          name="hullId"
          label={t('boats.fields.hullId')}
          placeholder={t('boats.form.examples.hullId')}
          autoCapitalize="characters"
          autoCorrect={false}
          nextField="homePort"
        />
        <TextField
          control={control}
          name="homePort"
          label={t('boats.fields.homePort')}
          placeholder={t('boats.form.examples.homePort')}
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 100,
    paddingLeft: CARD_PADDING,
    paddingVertical: SPACING.xs,
  },
  nameField: {flex: 1},
});
