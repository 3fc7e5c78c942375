import type {LucideIcon} from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {isPdf, type ViewableFile} from '../../models/files/file-record';
import {RADIUS} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {useServices} from '../common/app-hooks';
import {Icon} from '../common/Icon';
import {useFileUri} from './file-hooks';

interface FileThumbnailProps {
  file: ViewableFile | undefined;
  /** Shown for a PDF, and until an image has loaded. Defaults to an icon of the file's type. */
  icon?: LucideIcon;
  iconSize?: number;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function FileThumbnail({
  file,
  icon,
  iconSize,
  style,
}: FileThumbnailProps): ReactElement {
  const {views} = useServices();
  const styles = useStyles();
  const isImage = file !== undefined && !isPdf(file);
  const uri = useFileUri(isImage ? file.id : undefined);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon icon={icon ?? (isImage ? ImageIcon : FileText)} size={iconSize} />
      {uri !== null && (
        <>
          <views.ImageView
            uri={uri}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentContainer,
  },
  // Separates a white scan from a white card.
  outline: {
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
