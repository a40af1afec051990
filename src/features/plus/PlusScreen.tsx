import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { PLUS_FEATURES } from '@/core/tiers';
import { Footnote } from '@/design/Card';
import { Screen } from '@/design/Screen';
import { closeScreen } from '@/design/ScreenHeader';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { LegalLinks } from '../legal/LegalLinks';
import { BenefitsCard, Paywall } from './Paywall';
import { usePlusStatus } from './usePlusStatus';

/** With a `feature` parameter it closes once Plus is active, back to where the feature was tapped. */
export function PlusScreen() {
  const params = useLocalSearchParams<{ feature?: string }>();
  const feature = PLUS_FEATURES.find((candidate) => candidate === params.feature);
  const { isActive, title, subtitle } = usePlusStatus();
  const isFinished = useIsFocused() && isActive && feature !== undefined;

  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  if (!isActive || feature) return <Paywall feature={feature} />;
  return (
    <Screen
      hasGradient
      title={strings.plus.title}
      subtitle={joinDetails(title, subtitle)}
      exit="close"
    >
      <BenefitsCard />
      <Footnote>{strings.plus.manageNote}</Footnote>
      <LegalLinks />
    </Screen>
  );
}
