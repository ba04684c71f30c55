import { applicationId } from 'expo-application';
import { useState } from 'react';
import { WebView } from 'react-native-webview';

import { isHttpsUrl } from '../../domain/links';
import { VideoUnavailable } from './VideoUnavailable';

export function WebViewVideoPlayer({ url }: { url: string }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <VideoUnavailable onRetry={() => setHasFailed(false)} />;
  }
  return (
    <WebView
      // Video sites refuse to play an embed whose request has no Referer.
      source={{ uri: url, headers: { Referer: `https://${applicationId}` } }}
      // WebView hands an origin outside this list to the system, so the list
      // admits all of them and the handler below refuses what is not https.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isHttpsUrl(request.url)}
      setSupportMultipleWindows={false}
      onError={() => setHasFailed(true)}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      startInLoadingState
    />
  );
}
