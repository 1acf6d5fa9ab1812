import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

import type {PanoramaProps} from '@/services/Panorama';

import {readEmbedConfiguration} from '../configuration';
import {createEmbedPage, isNavigationAllowed} from './embedPage';

// The library opens a URL outside this list in the browser without asking the handler.
const ALL_ORIGINS = ['*'];

export function GooglePanorama({
  panoramaId,
  coordinate,
  onLoadError,
}: PanoramaProps) {
  const {embedKey, referrerUrl} = readEmbedConfiguration();
  const hasEmbedKey = embedKey !== '';

  // The WebView does not report a refusal inside the iframe.
  useEffect(() => {
    if (!hasEmbedKey) {
      onLoadError();
    }
  }, [hasEmbedKey, onLoadError]);

  if (!hasEmbedKey) {
    return null;
  }
  return (
    <WebView
      style={styles.webView}
      source={{
        html: createEmbedPage(embedKey, panoramaId, coordinate),
        baseUrl: referrerUrl,
      }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request =>
        isNavigationAllowed(request, referrerUrl)
      }
      // Without a handler, a target="_blank" link loads in this view on iOS and in a hidden one on Android.
      onOpenWindow={() => undefined}
      allowsLinkPreview={false}
      bounces={false}
      onError={onLoadError}
      onHttpError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
