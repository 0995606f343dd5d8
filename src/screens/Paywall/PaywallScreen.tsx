// The Paywall as a route.
import type { ReactNode } from 'react';

import { useGoBack } from '../../components/navigation';
import { Paywall } from '../../components/paywall/Paywall';

export function PaywallScreen(): ReactNode {
  const goBack = useGoBack();
  return <Paywall onClose={goBack} />;
}
