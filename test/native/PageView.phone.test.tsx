import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PageView} from '../../src/native/PageView';

// The library's own JavaScript runs here, down to the native view's props.
jest.mock('react-native-webview', () => ({
  WebView: require('react-native-webview/src/WebView').default,
}));
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({}));
jest.mock(
  'react-native-webview/src/RNCWebViewNativeComponent',
  () => 'RNCWebView',
);

const page = isField => (
  <PageView
    name="page"
    title="Page"
    html="<p>"
    isField={isField}
    onMessage={() => {}}
    onLost={() => {}}
  />
);

const nativeProps = () => screen.getByLabelText('Page').props;

test('rendering again neither reloads the page nor draws a warning', () => {
  const warn = jest.spyOn(console, 'warn');
  render(page(true));
  const {newSource} = nativeProps();
  screen.rerender(page(true));
  expect(nativeProps().newSource).toEqual(newSource);
  expect(newSource.baseUrl).toBe('https://page.tagwren.invalid/');
  expect(warn).not.toHaveBeenCalled();
});

test('the editor leaves the keyboard and the status bar to the app', () => {
  render(page(true));
  expect(nativeProps()).toMatchObject({
    messagingEnabled: true,
    scrollEnabled: false,
    removeIosKeyboardObserver: true,
    hideKeyboardAccessoryView: true,
    autoManageStatusBarEnabled: false,
  });
  expect(Boolean(nativeProps().onTouchStart)).toBe(Platform.OS === 'android');
});

test('a preview keeps its Done button, and a scroll there takes no focus', () => {
  render(page(false));
  expect(nativeProps()).toMatchObject({
    scrollEnabled: true,
    hideKeyboardAccessoryView: false,
    onTouchStart: undefined,
  });
});
