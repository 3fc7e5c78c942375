import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, SPACING} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {ProgressBar} from '../common/ProgressBar';
import {useAnnouncement} from '../common/use-announcement';

const IMPORT_STEPS = ['source', 'mapping', 'preview'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

export function StepIndicator({
  currentStep,
}: {
  currentStep: ImportStep;
}): ReactElement {
  const {t} = useTranslation();
  const currentIndex = IMPORT_STEPS.indexOf(currentStep);
  const label = t('csvImport.stepProgress', {
    step: currentIndex + 1,
    total: IMPORT_STEPS.length,
    name: t(`csvImport.steps.${currentStep}`),
  });
  useAnnouncement(label);

  return (
    <View accessible role="img" aria-label={label} style={styles.steps}>
      {IMPORT_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <ProgressBar
            fraction={index <= currentIndex ? 1 : 0}
            color="brandHighlight"
            trackColor="brandOverlay"
          />
          <AppText
            variant={step === currentStep ? 'label' : 'caption'}
            color={step === currentStep ? 'onBrand' : 'onBrandMuted'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered>
            {t(`csvImport.steps.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  step: {flex: 1, gap: SPACING.xs},
});
