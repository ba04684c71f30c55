/** react-native-webview has no browser implementation. */
export function IframeVideoPlayer({ url }: { url: string }) {
  return <iframe src={url} title={url} style={{ flex: 1, border: 0 }} />;
}
