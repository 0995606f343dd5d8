// One banner for each storage or shield fault.
import type { ReactNode } from 'react';

import { retryAfterFault, selectFaults } from '../store/faults';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { Banner } from './Banner';

export function FaultBanners(): ReactNode {
  const dispatch = useAppDispatch();
  const faults = useAppSelector(selectFaults);
  const repairedKind = useAppSelector((state) => state.faults.bySource.notice);

  return faults.map(({ kind, message, actionLabel }) => (
    <Banner
      key={kind}
      severity={kind === repairedKind ? 'info' : 'error'}
      message={message}
      action={{ label: actionLabel, onPress: () => dispatch(retryAfterFault()) }}
      testID={`banner-${kind}`}
    />
  ));
}
