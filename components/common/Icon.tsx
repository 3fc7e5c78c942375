import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. Its meaning must also be in text or in a label. */
export function Icon({
  icon: Glyph,
  color = 'accent',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
