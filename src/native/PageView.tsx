import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {onHideKeyboard} from './keyboard';
import type {PageViewProps} from './pageViewProps';
import {usePageEnvelope} from './usePageEnvelope';

// An address outside this list would skip the handler and open in the browser.
const EVERY_ORIGIN = ['*'];
const BLANK_FRAME = /^about:(blank|srcdoc)(#|%23|$)/;
// iOS warns whenever it gets another array.
const NO_DETECTORS: ['none'] = ['none'];
const DROP_FOCUS = 'document.activeElement?.blur(); true';

const refuseWindow = () => {};

export function PageView({
  name,
  title,
  html,
  profile,
  isField = false,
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

  useEffect(
    () => onHideKeyboard(() => view.current?.injectJavaScript(DROP_FOCUS)),
    [],
  );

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
      // Anywhere else, a touch that only scrolls would take the editor's keyboard.
      onTouchStart={isField && Platform.OS === 'android' ? focus : undefined}
      javaScriptEnabled
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      domStorageEnabled={false}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DETECTORS}
      keyboardDisplayRequiresUserAction={false}
      // The editor has the key row. A previewed form needs iOS's Done button.
      hideKeyboardAccessoryView={isField}
      // The app makes room for the keyboard, so iOS must not shift the page too.
      removeIosKeyboardObserver
      scrollEnabled={!isField}
      // It would put back an earlier theme's status bar as the keyboard opens.
      autoManageStatusBarEnabled={false}
      contentMode="mobile"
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
