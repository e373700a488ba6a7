import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {Sheet} from '../../src/components/common';
import {AppFrame, ViewToggle} from '../../src/components/layout';
import {ConsoleInput} from '../../src/components/preview/ConsoleInput';
import {useKeyboardUp} from '../../src/native/keyboard';
import {PageView} from '../../src/native/PageView';
import {setKeyboardHeight} from '../support/phoneKeyboard';
import {findWebView} from '../support/webView';

const dismiss = jest.spyOn(Keyboard, 'dismiss');

const BesidePage = ({children}) => (
  <AppFrame>
    <PageView name="preview" title="Preview" html="" />
    {children}
  </AppFrame>
);

function pageLostFocus() {
  const blur = jest.fn();
  for (const [script] of findWebView('preview').injectJavaScript.mock.calls) {
    require('node:vm').runInNewContext(script, {
      document: {activeElement: {blur}},
    });
  }
  return blur.mock.calls.length > 0;
}

beforeEach(async () => {
  dismiss.mockClear();
  await setKeyboardHeight(0);
});

test("a hardware keyboard's strip of shortcuts is no keyboard", async () => {
  const {result} = renderHook(useKeyboardUp);
  const seen = [];
  for (const height of [344, 55, 162, 0]) {
    await setKeyboardHeight(height);
    seen.push(result.current);
  }
  expect(seen).toEqual([true, false, true, false]);
});

test('a sheet ends the typing behind it before its own fields mount', async () => {
  let dismissedFirst;
  function Field() {
    useLayoutEffect(() => {
      dismissedFirst = dismiss.mock.calls.length > 0;
    }, []);
    return null;
  }
  render(<BesidePage />);
  await screen.findByLabelText('Preview');
  expect(pageLostFocus()).toBe(false);

  screen.rerender(
    <BesidePage>
      <Sheet title="Pages" onClose={() => {}}>
        <Field />
      </Sheet>
    </BesidePage>,
  );
  await screen.findByText('Pages');
  expect(pageLostFocus()).toBe(true);
  expect(dismissedFirst).toBe(true);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('choosing a view leaves no keyboard with a hidden pane', async () => {
  render(<ViewToggle view="both" onChange={() => {}} />, {wrapper: BesidePage});
  fireEvent.press(await screen.findByLabelText('Editor view'));
  expect(pageLostFocus()).toBe(true);
  expect(dismiss).toHaveBeenCalled();
});

test('the console, which Return does not leave, can hide the keyboard', async () => {
  render(<ConsoleInput />, {wrapper: AppFrame});
  fireEvent(await screen.findByLabelText('Console input'), 'focus');
  await setKeyboardHeight(344);
  fireEvent.press(screen.getByLabelText('Hide keyboard'));
  expect(dismiss).toHaveBeenCalled();
});
