// Explains the block permission, then requests it.
import { type ReactNode, useState } from 'react';

import { usePermissionMessage } from '../../components/blockedApps/usePermissionMessage';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Hero } from '../../components/ui/Hero';
import { ListRow } from '../../components/ui/ListRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { requestShieldPermission } from '../../store/blockedApps/blockedAppThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShieldStatus } from '../../store/lock/lockSlice';
import { StepLayout, type StepProps } from './StepLayout';

export function PermissionStep({ flow }: StepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const isGranted = useAppSelector((state) => selectShieldStatus(state)?.permission === 'granted');
  const permissionMessage = usePermissionMessage();
  // The state of the request that this step made.
  const [request, setRequest] = useState<'none' | 'pending' | 'denied'>('none');

  async function requestPermission(): Promise<void> {
    setRequest('pending');
    if (await dispatch(requestShieldPermission())) flow.goForward();
    else setRequest('denied');
  }

  const requestButton = (
    <Button
      label={t('setup.permission.title')}
      isBusy={request === 'pending'}
      onPress={requestPermission}
      testID="request-permission"
    />
  );
  return (
    <StepLayout
      flow={flow}
      title={t('setup.permission.title')}
      isIncomplete={!isGranted}
      action={!isGranted && requestButton}
    >
      {request === 'denied' && !isGranted && <Banner severity="info" message={permissionMessage} />}
      <Hero
        icon="shield-checkmark-outline"
        message={t(isGranted ? 'setup.permission.granted' : 'setup.permission.body')}
      />
      {/* Focusable, so that a keyboard can scroll a step that has no control. */}
      <Card tabIndex={0}>
        <ListRow icon="phone-portrait-outline" title={t('setup.permission.local')} />
        <ListRow icon="eye-off-outline" title={t('setup.permission.private')} />
        <ListRow icon="lock-open-outline" title={t('setup.permission.reversible')} />
      </Card>
    </StepLayout>
  );
}
