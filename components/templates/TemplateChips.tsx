import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {toggleItem} from '../../models/collections';
import {
  SCHEDULE_TEMPLATES,
  type TemplateId,
} from '../../models/templates/schedule-templates';
import {Chip} from '../common/Chip';
import {CHIP_GROUP_STYLE} from '../common/ChipGroup';
import {GroupHeading} from '../common/Headings';

interface TemplateChipsProps {
  selectedIds: readonly TemplateId[];
  onChange: (templateIds: TemplateId[]) => void;
}

export function TemplateChips({
  selectedIds,
  onChange,
}: TemplateChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <GroupHeading>{t('templates.equipment')}</GroupHeading>
      <View style={CHIP_GROUP_STYLE}>
        {SCHEDULE_TEMPLATES.map(({id}) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              kind="checkbox"
              icon={isSelected ? Check : Plus}
              label={t(`templates.names.${id}`)}
              isSelected={isSelected}
              onPress={() => onChange(toggleItem(selectedIds, id))}
            />
          );
        })}
      </View>
    </>
  );
}
