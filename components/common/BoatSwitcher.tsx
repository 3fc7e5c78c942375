import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  selectActiveBoats,
  selectSelectedBoatId,
} from '../../store/records/boat-selection';
import {boatSelected} from '../../store/settings/settings-slice';
import {SPACING} from '../../styles/metrics';
import {useAppDispatch, useAppSelector} from './app-hooks';
import {Chip} from './Chip';
import type {Option} from './option';
import {OptionSheet} from './OptionSheet';

const MAX_CHIP_BOAT_COUNT = 4;

/** The one boat selection that every tab shares. It belongs in the header. */
export function BoatSwitcher(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const boats = useAppSelector(selectActiveBoats);
  const selectedBoatId = useAppSelector(selectSelectedBoatId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (boats.length === 0) {
    return null;
  }

  const allBoatsOption: Option<string | null> = {
    value: null,
    label: t('common.boatSwitcher.allBoats'),
  };
  const options = [
    allBoatsOption,
    ...boats.map(boat => ({value: boat.id, label: boat.name})),
  ];
  const selectedBoat = boats.find(boat => boat.id === selectedBoatId);

  function selectBoat(boatId: string | null): void {
    dispatch(boatSelected(boatId));
  }

  function renderChip({value, label}: Option<string | null>): ReactElement {
    return (
      <Chip
        key={String(value)}
        background="brand"
        label={label}
        isSelected={value === selectedBoatId}
        onPress={() => selectBoat(value)}
      />
    );
  }

  if (boats.length <= MAX_CHIP_BOAT_COUNT) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('common.boatSwitcher.title')}
        contentContainerStyle={styles.chips}>
        {options.map(renderChip)}
      </ScrollView>
    );
  }

  return (
    <View style={styles.chips}>
      <View>{renderChip(allBoatsOption)}</View>
      <Chip
        kind="menu"
        background="brand"
        label={selectedBoat?.name ?? t('common.boatSwitcher.title')}
        isSelected={selectedBoat !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label={t('common.boatSwitcher.title')}
          searchLabel={t('common.boatSwitcher.search')}
          options={options}
          value={selectedBoatId}
          onChange={selectBoat}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
