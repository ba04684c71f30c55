import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { Button, StateView } from '../ui';

export type CameraProblem = 'notAsked' | 'denied' | 'blocked' | 'failed';

interface CameraUnavailableProps {
  problem: CameraProblem;
  /** Why this scanner needs the camera. */
  purpose: string;
  onRequestPermission: () => void;
  onRetry: () => void;
}

export function CameraUnavailable({
  problem,
  purpose,
  onRequestPermission,
  onRetry,
}: CameraUnavailableProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();

  async function openSystemSettings() {
    try {
      await openSettings();
    } catch {
      showToast({ tone: 'warning', title: t('scanner.camera.settingsFailed') });
    }
  }

  return (
    <StateView
      icon={problem === 'notAsked' ? 'camera-outline' : 'camera-off-outline'}
      title={t(`scanner.camera.${problem}.title`)}
      message={t(`scanner.camera.${problem}.message`, { purpose })}
    >
      {problem === 'failed' && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      {(problem === 'notAsked' || problem === 'denied') && (
        <Button
          label={t('scanner.camera.allow')}
          onPress={onRequestPermission}
        />
      )}
      {(problem === 'denied' || problem === 'blocked') && (
        <Button
          variant={problem === 'blocked' ? 'filled' : 'text'}
          label={t('scanner.camera.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </StateView>
  );
}
