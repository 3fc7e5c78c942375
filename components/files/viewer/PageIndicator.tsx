import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {AppText} from '../../common/AppText';
import {StepButton} from '../StepButton';

interface PageIndicatorProps {
  text: string;
  index: number;
  fileCount: number;
  onIndexChange: (index: number) => void;
}

/** The position, between buttons that do what a swipe does. */
export function PageIndicator({
  text,
  index,
  fileCount,
  onIndexChange,
}: PageIndicatorProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasSeveralFiles = fileCount > 1;
  return (
    <View style={styles.pill}>
      {hasSeveralFiles && (
        <StepButton
          icon={ChevronLeft}
          color="onBrand"
          label={t('files.viewer.previous')}
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
      )}
      <AppText
        variant="label"
        color="onBrand"
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.text, !hasSeveralFiles && styles.paddedText]}>
        {text}
      </AppText>
      {hasSeveralFiles && (
        <StepButton
          icon={ChevronRight}
          color="onBrand"
          label={t('files.viewer.next')}
          isDisabled={index === fileCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  text: {flexShrink: 1},
  paddedText: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
}));
