// The choice of plan, the Subscribe button and the renewal terms.
import { type ReactNode, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Product } from '../../services/billing';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { usePurchase } from './usePurchase';

interface Props {
  products: Product[];
  defaultProductId: string;
}

export function PurchaseForm({ products, defaultProductId }: Props): ReactNode {
  const { t } = useTranslator();
  const { awaitedProductId, notice, purchaseProduct } = usePurchase();
  // The plan that Subscribe buys.
  const [chosenProductId, setChosenProductId] = useState(awaitedProductId ?? defaultProductId);
  const productId = awaitedProductId ?? chosenProductId;
  const isWaiting = awaitedProductId !== undefined;

  return (
    <>
      <Card role="radiogroup" aria-label={t('paywall.plans')}>
        {products.map(({ id, period, displayPrice }) => (
          <ChoiceRow
            key={id}
            title={displayPrice}
            description={t(`paywall.period.${period.unit}`, { count: period.count })}
            isSelected={id === productId}
            onSelect={() => setChosenProductId(id)}
          />
        ))}
      </Card>
      {notice && <Banner {...notice} />}
      <Button
        label={t(isWaiting ? 'paywall.waiting' : 'paywall.subscribe')}
        isBusy={isWaiting}
        onPress={() => purchaseProduct(productId)}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('paywall.renewalTerms')}
      </Text>
    </>
  );
}
