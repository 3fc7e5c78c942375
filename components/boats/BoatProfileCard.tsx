import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatLength} from '../../models/boats/boat-length';
import type {Boat} from '../../models/records';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {LabeledValue} from '../common/LabeledValue';
import {BoatCover} from '../photos/BoatCover';
import {formatBoatModel} from './boat-text';

function ProfileField(
  props: ComponentProps<typeof LabeledValue>,
): ReactElement {
  return (
    <View style={styles.field}>
      <LabeledValue {...props} />
    </View>
  );
}

export function BoatProfileCard({boat}: {boat: Boat}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {lengthUnit} = useAppSelector(selectAccountSettings);
  const modelText = formatBoatModel(boat);
  const lengthText =
    boat.lengthM === null
      ? null
      : formatLength(boat.lengthM, lengthUnit, t, formatters);
  return (
    <Card>
      <View>
        <View style={styles.cover}>
          <BoatCover boat={boat} />
        </View>
        <View style={styles.identity}>
          <AppText variant="headline">{boat.name}</AppText>
          {modelText !== '' && (
            <AppText variant="caption" color="textMuted">
              {modelText}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.fieldPair}>
        <ProfileField
          label={t('boats.fields.registrationNo')}
          value={boat.registrationNo}
        />
        <ProfileField
          label={t('boats.fields.homePort')}
          value={boat.homePort}
        />
      </View>
      <View style={styles.fieldPair}>
        <ProfileField label={t('boats.fields.length')} value={lengthText} />
        <ProfileField label={t('boats.fields.hullId')} value={boat.hullId} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {aspectRatio: 2},
  identity: {paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md},
  fieldPair: {flexDirection: 'row', flexWrap: 'wrap'},
  // A value wider than half the card takes its own line, so a hull ID is not split.
  field: {minWidth: '50%', maxWidth: '100%'},
});
