import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {convertPathToUri, getBaseName} from './paths';

/** iOS lets a WebView read one directory, so the page's images must be in the cache too. */
const CACHE_URI = convertPathToUri(CachesDirectoryPath);

export function HtmlView({accessibilityLabel, onError, path, style}) {
  const uri = convertPathToUri(path);

  // WebKit may report the directory with its symbolic links resolved.
  const isDocumentRequest = ({url}) =>
    url.startsWith('file://') && getBaseName(url) === getBaseName(uri);

  function handleLoadError(event) {
    // Suppresses the library's own error view.
    event.preventDefault();
    onError?.(
      new Error(`Cannot load ${path}: ${event.nativeEvent.description}`),
    );
  }

  const handleProcessExit = () =>
    onError?.(new Error(`The web content process for ${path} terminated`));

  return (
    <WebView
      source={{uri}}
      accessibilityLabel={accessibilityLabel}
      allowFileAccess
      allowingReadAccessToURL={CACHE_URI}
      // The library opens any URL outside this list in another app, without
      // consulting `onShouldStartLoadWithRequest`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isDocumentRequest}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      // Android's font scale would overflow the fixed-size pages.
      textZoom={100}

      onError={handleLoadError}
      onContentProcessDidTerminate={handleProcessExit}
      onRenderProcessGone={handleProcessExit}
      containerStyle={style}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
