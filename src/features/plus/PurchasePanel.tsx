import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/design/Button';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { strings } from '@/i18n/strings';
import { LegalLinks } from '../legal/LegalLinks';
import { StoreNoticeBanner } from './StoreNoticeBanner';
import { useOffer } from './useOffer';
import { useStoreRequests } from './useStoreRequests';

const text = strings.plus;

export function PurchasePanel() {
  const { colors } = useTheme();
  const { offer, reloadOffer } = useOffer();
  const { isBusy, notice, startTrial, purchasePlus, restorePurchases } = useStoreRequests();
  const isWaiting = isBusy || offer === 'loading';
  const hasOffer = typeof offer === 'object';
  const offersTrial = hasOffer && offer.isTrialAvailable && notice !== 'trialUsed';
  const offerNotice = offer === 'unavailable' || offer === 'unreachable' ? offer : null;

  return (
    <Column gap="sm" style={styles.panel}>
      <StoreNoticeBanner notice={notice ?? offerNotice} />
      {isWaiting && <ActivityIndicator aria-label={text.waiting} color={colors.accent} />}
      {hasOffer && (
        <Text variant="caption" align="center">
          {offersTrial ? text.trialTerms(offer) : text.paidTerms(offer)}
        </Text>
      )}
      {offer === 'unreachable' && (
        <Button label={strings.common.tryAgain} disabled={isWaiting} onPress={reloadOffer} />
      )}
      {offerNotice === null && (
        <Button
          label={offersTrial ? text.startTrial : text.subscribe}
          disabled={isWaiting}
          onPress={offersTrial ? startTrial : purchasePlus}
        />
      )}
      {offer !== 'unavailable' && (
        <Button
          compact
          variant="tinted"
          label={text.restore}
          disabled={isWaiting}
          onPress={restorePurchases}
        />
      )}
      <LegalLinks />
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { marginTop: 'auto' } });
