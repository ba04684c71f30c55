import { act, screen } from '@testing-library/react-native';
import { createPermissionHook, PermissionStatus } from 'expo';
import type { BarcodeScanningResult, CameraViewProps } from 'expo-camera';
import { View } from 'react-native';

const CAMERA_TEST_ID = 'camera';

const permissionResponses = {
  granted: { status: PermissionStatus.GRANTED, canAskAgain: true },
  undetermined: { status: PermissionStatus.UNDETERMINED, canAskAgain: true },
  denied: { status: PermissionStatus.DENIED, canAskAgain: true },
  blocked: { status: PermissionStatus.DENIED, canAskAgain: false },
};

type Permission = keyof typeof permissionResponses;

let currentPermission: Permission = 'granted';
let promptAnswer: Permission = 'granted';

async function getPermission() {
  return {
    ...permissionResponses[currentPermission],
    granted: currentPermission === 'granted',
    expires: 'never' as const,
  };
}

function requestPermission() {
  if (currentPermission === 'undetermined' || currentPermission === 'denied') {
    currentPermission = promptAnswer;
  }
  return getPermission();
}

/** Replaces the expo-camera module. */
export const expoCameraMock = {
  CameraView: (props: CameraViewProps) => (
    <View {...props} testID={CAMERA_TEST_ID} />
  ),
  useCameraPermissions: createPermissionHook({
    getMethod: getPermission,
    requestMethod: requestPermission,
  }),
};

async function waitForCamera(): Promise<CameraViewProps> {
  const options = { includeHiddenElements: true };
  return (await screen.findByTestId(CAMERA_TEST_ID, options)).props;
}

export const fakeCamera = {
  reset() {
    currentPermission = 'granted';
    promptAnswer = 'granted';
  },
  /** `answer` is what the user chooses in the system's permission prompt. */
  setPermission(permission: Permission, answer: Permission = permission) {
    currentPermission = permission;
    promptAnswer = answer;
  },
  isRunning(): boolean {
    const options = { includeHiddenElements: true };
    return screen.queryByTestId(CAMERA_TEST_ID, options) !== null;
  },
  waitForCamera,
  /** Reports each of `payloads`, as a frame that shows them all does. */
  async showCode(...payloads: string[]) {
    const { onBarcodeScanned } = await waitForCamera();
    await act(async () => {
      for (const data of payloads) {
        onBarcodeScanned?.({ data, type: 'code128' } as BarcodeScanningResult);
      }
    });
  },
  async failToStart() {
    const { onMountError } = await waitForCamera();
    act(() => onMountError?.({ message: 'Camera could not be started' }));
  },
};
