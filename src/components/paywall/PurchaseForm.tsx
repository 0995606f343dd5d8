// The choice of plan, the Subscribe button and the renewal terms.
import { type ReactNode, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Product } from '../../services/billing';
import { purchasePremium, type PurchaseResult } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch } from '../../store/hooks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';

interface Props {
  products: Product[];
  defaultProductId: string;
}

export function PurchaseForm({ products, defaultProductId }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  // The plan that Subscribe buys.
  const [productId, setProductId] = useState(defaultProductId);
  // The state of the latest purchase request.
  const [status, setStatus] = useState<PurchaseResult | 'idle' | 'waiting'>('idle');

  async function purchasePlan(): Promise<void> {
    setStatus('waiting');
    setStatus(await dispatch(purchasePremium(productId)));
  }

  return (
    <>
      <Card role="radiogroup" aria-label={t('paywall.plans')}>
        {products.map(({ id, period, displayPrice }) => (
          <ChoiceRow
            key={id}
            title={displayPrice}
            description={t(`paywall.period.${period.unit}`, { count: period.count })}
            isSelected={id === productId}
            onSelect={() => setProductId(id)}
          />
        ))}
      </Card>
      {status === 'failed' && <Banner severity="error" message={t('paywall.failed')} />}
      {status === 'pending' && <Banner severity="info" message={t('paywall.pending')} />}
      <Button
        label={t(status === 'waiting' ? 'paywall.waiting' : 'paywall.subscribe')}
        isBusy={status === 'waiting'}
        onPress={purchasePlan}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('paywall.renewalTerms')}
      </Text>
    </>
  );
}
