// Loads the store's subscription plans, with waiting, empty and error states.
import { type ReactNode, useEffect, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Product } from '../../services/billing';
import { loadProducts } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch } from '../../store/hooks';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { LoadingState } from '../ui/LoadingState';
import { Text } from '../ui/Text';
import { PurchaseForm } from './PurchaseForm';

export function PlanList(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  // The store's answer. Setting "loading" sends a new request.
  const [products, setProducts] = useState<Product[] | 'loading' | 'failed'>('loading');
  const retryAction = { label: t('common.retry'), onPress: () => setProducts('loading') };

  useEffect(() => {
    if (products !== 'loading') return;
    void dispatch(loadProducts()).then((answer) => setProducts(answer ?? 'failed'));
  }, [dispatch, products]);

  if (products === 'loading') {
    return (
      <Card>
        <LoadingState />
        <Text color="textMuted" isCentered>
          {t('paywall.waiting')}
        </Text>
      </Card>
    );
  }
  if (products === 'failed') {
    return <Banner severity="info" message={t('paywall.unreachable')} action={retryAction} />;
  }
  const [firstProduct] = products;
  if (!firstProduct) {
    return <Banner severity="info" message={t('paywall.noProducts')} action={retryAction} />;
  }
  return <PurchaseForm products={products} defaultProductId={firstProduct.id} />;
}
