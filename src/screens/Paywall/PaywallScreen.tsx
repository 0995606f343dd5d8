// The Paywall as a route.
import type { ReactNode } from 'react';

import { Paywall } from '../../components/paywall/Paywall';
import { useGoBack } from '../../navigation/routes';

export function PaywallScreen(): ReactNode {
  const goBack = useGoBack();
  return <Paywall onClose={goBack} />;
}
