import {
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../App';
import {start} from '../../src/start';

// A screen's first use compiles its modules.
configure({asyncUtilTimeout: 60_000});

/** Starts the whole app. Unmount it and call again for a restart. */
export function launchApp() {
  start();
  return render(<App />);
}

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, {name, disabled: false}));
