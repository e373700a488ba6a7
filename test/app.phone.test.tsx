import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {repository} from '../src/stores/repository';
import {fixtureBytes} from './storage/contract/formats';
import {launchApp, press} from './support/phoneApp';
import {phoneFaults, resetPhoneDatabase} from './support/phoneDatabase';

const USER_VERSION_OFFSET = 60;

test('a new project is there after a restart', async () => {
  const app = launchApp();
  await screen.findByText('No projects yet');
  await press('Create');
  // Behind the sheet, where a screen reader must not wander.
  expect(
    screen.getByText('No projects yet', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet')).toBeNull();
  await userEvent.paste(screen.getByLabelText('Project name'), 'Bird walk');
  await press('Create project');
  await screen.findByRole('button', {name: 'Back'});
  app.unmount();

  launchApp();
  await screen.findByText('Bird walk');
  await waitFor(async () => {
    const [project] = await repository().projects.list();
    const files = await repository().files.list(project.id);
    expect(files.map(({name}) => name)).toEqual([
      'index.html',
      'style.css',
      'script.js',
    ]);
  });
});

test('a database that will not open shows an error, and Retry finds the work', async () => {
  await resetPhoneDatabase(fixtureBytes(1));
  phoneFaults.openError = 'unable to open database file (code 14)';
  launchApp();
  await screen.findByText('Your work could not be opened');
  expect(screen.queryByText(/No projects yet|code 14/)).toBeNull();

  phoneFaults.openError = null;
  await press('Retry');
  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
});

test.each([
  [/is damaged/, bytes => bytes.fill(7, 0, 100)],
  [/newer version/, bytes => bytes.writeUInt32BE(99, USER_VERSION_OFFSET)],
])('start-up can say %s', async (message, spoil) => {
  const bytes = fixtureBytes(1);
  spoil(bytes);
  await resetPhoneDatabase(bytes);
  launchApp();
  expect(await screen.findByText(message)).toHaveTextContent(
    /Nothing was deleted/,
  );
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
