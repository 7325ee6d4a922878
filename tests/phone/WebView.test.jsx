import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { BackHandler } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { WebView } from '../../phone/WebView';
import { androidTest, iosTest } from './support/platforms';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const [goBack, onError, onLoadEnd] = [jest.fn(), jest.fn(), jest.fn()];
const listenToBack = jest.spyOn(BackHandler, 'addEventListener');
const native = () => NativeWebView.mock.lastCall[0];
const show = (url = 'https://forms.example') =>
  render(<WebView url={url} label="Form" onError={onError} onLoadEnd={onLoadEnd} />);

beforeEach(() => {
  jest.clearAllMocks();
  NativeWebView.mockImplementation(function Page({ ref }) {
    useImperativeHandle(ref, () => ({ goBack }));
  });
});

test.each([
  ['https://forms.example/step-2', true],
  ['about:blank', true],
  ['intent://pay', false],
  ['villagecivic://staff', false],
  ['file:///photos/1.jpg', false],
])('following %s is allowed: %s', (url, expected) => {
  show();
  expect(native().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('no address is handed to another app unchecked', () => {
  show();
  expect(native().originWhitelist).toEqual(['*']);
});

test('a first address that is not on the web fails without loading', () => {
  show('file:///photos/1.jpg');
  expect(NativeWebView).not.toHaveBeenCalled();
  expect(onError).toHaveBeenCalled();
});

test('the end of loading is reported', () => {
  show();
  native().onLoadEnd();
  expect(onLoadEnd).toHaveBeenCalled();
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s is reported as a failure',
  (event) => {
    show();
    native()[event]();
    expect(onError).toHaveBeenCalled();
  },
);

iosTest('a next page that fails to load leaves the filled-in one on screen', () => {
  const [onStepError, preventDefault] = [jest.fn(), jest.fn()];
  render(<WebView url="https://forms.example" onError={onError} onStepError={onStepError} />);
  native().onLoad();
  native().onError({ preventDefault });
  expect([preventDefault, onStepError, onError].map(({ mock }) => mock.calls.length)).toEqual([
    1, 1, 0,
  ]);
});

androidTest("the back button returns to the form's previous page", () => {
  show();
  act(() => native().onNavigationStateChange({ canGoBack: true }));
  const [, pressBack] = listenToBack.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(goBack).toHaveBeenCalled();
});

androidTest('on the first page the back button is left to the app', () => {
  show();
  expect(listenToBack).not.toHaveBeenCalled();
});
