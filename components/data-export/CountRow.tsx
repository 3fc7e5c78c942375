import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useFormatters} from '../common/app-hooks';
import {Icon} from '../common/Icon';
import {Row, RowFigure} from '../common/Row';

interface CountRowProps {
  icon: LucideIcon;
  title: string;
  count: number;
}

export function CountRow({icon, title, count}: CountRowProps): ReactElement {
  const {formatNumber} = useFormatters();
  return (
    <Row
      leading={<Icon icon={icon} />}
      title={title}
      trailing={<RowFigure>{formatNumber(count)}</RowFigure>}
    />
  );
}
