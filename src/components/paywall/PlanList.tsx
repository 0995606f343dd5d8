// Loads the store's subscription plans, with waiting, empty and error states.
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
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
  const {
    data: products,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: () => dispatch(loadProducts()),
    staleTime: 0,
  });
  const retryAction = { label: t('common.retry'), onPress: () => void refetch() };

  if (isFetching) {
    return (
      <Card>
        <LoadingState />
        <Text color="textMuted" isCentered>
          {t('paywall.waiting')}
        </Text>
      </Card>
    );
  }
  if (!products) {
    return <Banner severity="info" message={t('paywall.unreachable')} action={retryAction} />;
  }
  const [firstProduct] = products;
  if (!firstProduct) {
    return <Banner severity="info" message={t('paywall.noProducts')} action={retryAction} />;
  }
  return <PurchaseForm products={products} defaultProductId={firstProduct.id} />;
}
