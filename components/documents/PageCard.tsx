import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AttachmentFile} from '../../models/files/attachments';
import {isPdf} from '../../models/files/file-record';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {joinDetails} from '../common/join-details';
import {Touchable} from '../common/Touchable';
import {FileThumbnail} from '../files/FileThumbnail';
import {formatFileSize} from '../files/format-file-size';
import {StepButton} from '../files/StepButton';

interface PageCardProps {
  file: AttachmentFile;
  index: number;
  pageCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function PageCard({
  file,
  index,
  pageCount,
  onMove,
  onRemove,
}: PageCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const number = index + 1;
  const pageName = t('documents.pages.numbered', {number});
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={joinDetails(pageName, file.fileName)}
        onPress={() =>
          navigation.navigate('AttachmentViewer', {
            attachmentId: file.id,
            title: file.fileName ?? pageName,
          })
        }>
        <FileThumbnail file={file} iconSize={32} style={styles.thumbnail} />
        {isPdf(file) && <PdfCaption file={file} />}
      </Touchable>
      <Touchable
        aria-label={t('documents.pages.remove', {number})}
        onPress={() => onRemove()}
        style={styles.removeTarget}>
        <View style={styles.removeButton}>
          <Icon icon={X} color="background" size={14} />
        </View>
      </Touchable>
      {pageCount > 1 && (
        <View style={styles.order}>
          <StepButton
            icon={ArrowLeft}
            label={t('documents.pages.moveEarlier', {number})}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <AppText
            variant="action"
            aria-hidden
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {number}
          </AppText>
          <StepButton
            icon={ArrowRight}
            label={t('documents.pages.moveLater', {number})}
            isDisabled={number === pageCount}
            onPress={() => onMove(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

function PdfCaption({file}: {file: AttachmentFile}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <AppText
        variant="label"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {file.fileName ?? t('files.pdf')}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatFileSize(file.sizeBytes, t)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {width: 104},
  // The padding lifts the icon above a PDF's caption.
  thumbnail: {height: 144, paddingBottom: 44},
  caption: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    top: 76,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeButton: {
    padding: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
  order: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.md,
  },
}));
