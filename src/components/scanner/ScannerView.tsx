import { PermissionStatus, type PermissionResponse } from 'expo';
import type { BarcodeType } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Screen } from '../ui';
import { CameraPreview } from './CameraPreview';
import { CameraUnavailable, type CameraProblem } from './CameraUnavailable';
import { ScannerHeader } from './ScannerHeader';
import { Viewfinder } from './Viewfinder';

interface ScannerViewProps {
  title: string;
  /** Shown under the frame. */
  hint: string;
  /** Why this scanner needs the camera. */
  purpose: string;
  barcodeTypes: BarcodeType[];
  /** Called for every frame that shows a code. */
  onRead: (payload: string) => void;
  /** The bottom panel, which stays usable without a camera. */
  children: ReactNode;
}

export function ScannerView({
  title,
  hint,
  purpose,
  barcodeTypes,
  onRead,
  children,
}: ScannerViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { permission, requestPermission, shouldRun } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const problem = permission && getCameraProblem(permission, hasFailed);
  const panelPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };

  if (problem) {
    return (
      <Screen title={title}>
        <View style={styles.problemArea}>
          <CameraUnavailable
            problem={problem}
            purpose={purpose}
            onRequestPermission={requestPermission}
            onRetry={() => setHasFailed(false)}
          />
        </View>
        <View style={[styles.panel, styles.dividedPanel, panelPadding]}>
          {children}
        </View>
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      {/* The camera ends at the panel, so that it reads no code hidden behind it. */}
      <View style={styles.cameraArea}>
        {shouldRun && (
          <CameraPreview
            barcodeTypes={barcodeTypes}
            isTorchOn={isTorchOn}
            onRead={onRead}
            onFailure={() => setHasFailed(true)}
          />
        )}
        <Viewfinder
          hint={hint}
          header={
            <ScannerHeader
              title={title}
              isTorchOn={isTorchOn}
              onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
      </View>
      <View style={[styles.panel, styles.raisedPanel, panelPadding]}>
        {children}
      </View>
    </View>
  );
}

function getCameraProblem(
  { status, granted, canAskAgain }: PermissionResponse,
  hasFailed: boolean,
): CameraProblem | null {
  if (granted) {
    return hasFailed ? 'failed' : null;
  }
  if (status === PermissionStatus.UNDETERMINED) {
    return 'notAsked';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ink },
  cameraArea: { flexGrow: 1, minHeight: '40%' },
  problemArea: { flex: 1, minHeight: '25%' },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
  raisedPanel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dividedPanel: { borderTopWidth: 1, borderTopColor: colors.border },
}));
