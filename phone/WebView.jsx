import { useEffect, useRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { isWebAddress } from './webAddress';

// Forms build their captcha and payment frames from empty pages.
const EMPTY_PAGES = ['about:blank', 'about:srcdoc'];
const mayLoad = ({ url }) => isWebAddress(url) || EMPTY_PAGES.includes(url);

/** `onError` means that there is no page to show, `onStepError` that a later page did not load. */
export function WebView({ url, label, onLoadEnd, onError, onStepError }) {
  const view = useRef(null);
  const hasPage = useRef(false);
  const [canGoBack, setCanGoBack] = useState(false);
  // Android loads the first address without asking `onShouldStartLoadWithRequest`.
  const isRefused = !isWebAddress(url);

  useEffect(() => {
    if (isRefused) onError();
  }, [isRefused, onError]);

  useEffect(() => {
    if (!canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      view.current.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  // iOS still shows the page that was being filled in. Android has replaced it with its own error.
  function handleError(event) {
    if (!hasPage.current || Platform.OS !== 'ios') return onError();
    event.preventDefault();
    onStepError();
  }

  if (isRefused) return null;
  return (
    <NativeWebView
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={label}
      // An address outside this list is not blocked but handed to whichever app claims it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      allowsBackForwardNavigationGestures
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoadEnd={() => onLoadEnd()}
      onLoad={() => {
        hasPage.current = true;
      }}
      onError={handleError}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
