import {act, renderHook} from '@testing-library/react-native';
import {registerEditorFlush, useDraft} from '../../src/stores/drafts';

jest.useFakeTimers();

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

function slowHome() {
  const home = {
    stored: '',
    async load() {
      await new Promise(resolve => setTimeout(resolve, 100));
      return {text: home.stored, cursorLine: 1};
    },
    save: async ({text}) => (home.stored = text),
  };
  return home;
}

async function openSteps() {
  const homes = {first: slowHome(), second: slowHome()};
  const {result, rerender, unmount} = renderHook(
    step => useDraft(step, homes[step]).draft,
    {initialProps: 'first'},
  );
  await wait(100);
  async function leave() {
    unmount();
    await wait(1000);
  }
  return {homes, result, goTo: rerender, leave};
}

test('going straight back to a step never offers the draft that was let go', async () => {
  const {homes, result, goTo, leave} = await openSteps();
  goTo('second');
  await wait(10);
  goTo('first');
  expect(result.current).toBeUndefined();
  await wait(100);
  result.current.type('typed', result.current.epoch);
  await leave();
  expect(homes.first.stored).toBe('typed');
});

test('keys from a page that was frozen reach the step that has been left', async () => {
  const {homes, result, goTo, leave} = await openSteps();
  const draft = result.current;
  const unregister = registerEditorFlush(async () => {
    await new Promise(resolve => setTimeout(resolve, 3000));
    draft.type('late', draft.epoch);
  });
  goTo('second');
  await wait(3000);
  expect(homes.first.stored).toBe('late');
  unregister();
  await leave();
});
