import {useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {PageViewProps} from './pageViewProps';
import {usePageEnvelope} from './usePageEnvelope';

// An address outside this list would skip the handler and open in the browser.
const EVERY_ORIGIN = ['*'];
const BLANK_FRAME = /^about:(blank|srcdoc)(#|%23|$)/;

const refuseWindow = () => {};

export function PageView({
  name,
  title,
  html,
  profile,
  onMessage,
  onUnsealed,
  onLost,
  ref,
}: PageViewProps) {
  const view = useRef<WebView>(null);
  const envelope = usePageEnvelope(html);
  const baseUrl = `https://${name}.tagwren.invalid/`;
  const source = useMemo(
    () => ({html: envelope.html, baseUrl}),
    [envelope, baseUrl],
  );
  const focus = () => view.current?.requestFocus();

  useImperativeHandle(ref, () => ({
    send: message => view.current?.postMessage(envelope.seal(message)),
    focus,
  }));

  return (
    <WebView
      ref={view}
      accessibilityLabel={title}
      style={styles.page}
      source={source}
      profile={profile}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({url}) =>
        url === baseUrl || BLANK_FRAME.test(url)
      }
      onOpenWindow={refuseWindow}
      onMessage={event =>
        envelope.deliver(event.nativeEvent.data, onMessage, onUnsealed)
      }
      onError={onLost}
      onRenderProcessGone={onLost}
      onContentProcessDidTerminate={onLost}
      onTouchStart={focus}
      javaScriptEnabled
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      domStorageEnabled={false}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}

const CLEAR = 'transparent';

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: CLEAR},
});
