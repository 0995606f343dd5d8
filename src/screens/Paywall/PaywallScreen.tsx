// The Paywall as a route.
import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Paywall, PAYWALL_REASONS } from '../../components/paywall/Paywall';
import { type RouteParams, useGoBack } from '../../navigation/routes';

export function PaywallScreen(): ReactNode {
  const goBack = useGoBack();
  const { params } = useRoute<RouteProp<RouteParams, 'Paywall'>>();
  // A deep link can carry any text.
  const reason = PAYWALL_REASONS.find((knownReason) => knownReason === params?.reason);

  return <Paywall reason={reason} onClose={goBack} />;
}
