import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

import type { usePaywall } from '../hooks/use-paywall';
import { OfferCard } from './OfferCard';

export function PaywallActions({ paywall }: { paywall: ReturnType<typeof usePaywall> }) {
  const { t } = useTranslation();
  const { offerQuery, runningAction, needsConfirmation, failureMessage, startAction } = paywall;
  const isDisabled = !offerQuery.data || runningAction !== null;
  return (
    <>
      {failureMessage ? <Banner icon={CircleAlertIcon} tone="prohibited" message={failureMessage} /> : null}
      {!needsConfirmation && <OfferCard offerQuery={offerQuery} />}
      <Button
        label={t(needsConfirmation ? 'billing.confirmPurchase' : 'billing.getPlus')}
        disabled={isDisabled}
        isLoading={runningAction === 'purchase'}
        onPress={() => startAction('purchase')}
      />
      <Button
        variant="plain"
        isCompact
        label={t('billing.restore')}
        disabled={isDisabled}
        isLoading={runningAction === 'restore'}
        onPress={() => startAction('restore')}
      />
    </>
  );
}
