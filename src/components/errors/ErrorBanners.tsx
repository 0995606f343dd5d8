// One banner for each storage or shield error.
import type { ReactNode } from 'react';

import { retryAfterError, selectErrors } from '../../store/errors/errorsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../ui/Banner';

export function ErrorBanners(): ReactNode {
  const dispatch = useAppDispatch();
  const errors = useAppSelector(selectErrors);
  const repairedKind = useAppSelector((state) => state.errors.bySource.notice);

  return errors.map(({ kind, message, actionLabel }) => (
    <Banner
      key={kind}
      severity={kind === repairedKind ? 'info' : 'error'}
      message={message}
      action={{ label: actionLabel, onPress: () => dispatch(retryAfterError()) }}
      testID={`banner-${kind}`}
    />
  ));
}
