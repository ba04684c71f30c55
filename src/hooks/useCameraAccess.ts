import { useIsFocused } from '@react-navigation/native';
import { PermissionStatus } from 'expo';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The camera permission, and whether the camera may run now. */
export function useCameraAccess() {
  const [permission, requestPermission, getPermission] = useCameraPermissions();
  const [isInBackground, setIsInBackground] = useState(false);
  const isFocused = useIsFocused();
  const status = permission?.status;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      setIsInBackground(appState === 'background');
      // The user may be returning from the system settings.
      if (appState === 'active') {
        void getPermission();
      }
    });
    return () => subscription.remove();
  }, [getPermission]);

  // Only the first prompt is automatic: Android blocks the permission for good
  // after a second refusal.
  useEffect(() => {
    if (status === PermissionStatus.UNDETERMINED) {
      void requestPermission();
    }
  }, [status, requestPermission]);

  return {
    permission,
    requestPermission,
    shouldRun: permission?.granted === true && isFocused && !isInBackground,
  };
}
