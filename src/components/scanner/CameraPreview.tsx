import { CameraView, type BarcodeType } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

interface CameraPreviewProps {
  barcodeTypes: BarcodeType[];
  isTorchOn: boolean;
  onRead: (payload: string) => void;
  onFailure: () => void;
}

/** Runs the camera and keeps the screen awake for as long as it is mounted. */
export function CameraPreview({
  barcodeTypes,
  isTorchOn,
  onRead,
  onFailure,
}: CameraPreviewProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // In a browser, CameraView keeps calling the handler of its first render.
  const latestOnRead = useRef(onRead);
  useEffect(() => {
    latestOnRead.current = onRead;
  });
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes }}
      onBarcodeScanned={({ data }) => data && latestOnRead.current(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
