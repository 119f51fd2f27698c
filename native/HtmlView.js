import {useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

// Fragment links need a document address. The reserved .invalid domain never resolves.
const DOCUMENT_URL = 'https://document.canthus.invalid/';

export function HtmlView({html, title, onLinkPress}) {
  // The system can end the web process in the background, which leaves the view blank until it is mounted again.
  const [mountCount, remountView] = useReducer((count) => count + 1, 0);
  const refusedUrlRef = useRef(null);

  function handleRequest({url}) {
    const isDocumentRequest = url === 'about:blank' || url.split('#')[0] === DOCUMENT_URL;
    if (!isDocumentRequest) {
      refusedUrlRef.current = url;
      onLinkPress(url);
    }
    return isDocumentRequest;
  }

  // Android loads a link in place of the document when handleRequest takes over 250 ms to answer, as during a sync.
  function restoreDocument({nativeEvent: {url}}) {
    if (url === refusedUrlRef.current) {
      refusedUrlRef.current = null;
      remountView();
    }
  }

  return (
    <WebView
      key={mountCount}
      aria-label={title}
      source={{html, baseUrl: DOCUMENT_URL}}
      // The library hands an address outside this list to the system without calling handleRequest.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleRequest}
      onLoadEnd={restoreDocument}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The document applies the system font scale itself, because iOS does not.
      textZoom={100}
      decelerationRate={0.998}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({view: {backgroundColor: 'transparent'}});
