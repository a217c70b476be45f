import { screen } from '@testing-library/react-native';

import { ADMIN, buildRosterPreview, buildRosterRow } from '@/__tests__/adminFactories';
import { pressControl, setSwitch } from '@/__tests__/interactions';
import { createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';

import type { FakeResponses } from '../../../dev/fakeApi';

const mockPickFile = jest.fn();
const mockSaveFile = jest.fn();
jest.mock('@/device/files', () => ({
  fileAccess: {
    pickFile: () => mockPickFile(),
    copyFile: async (file: unknown) => file,
    saveFile: (fileName: string, content: string) => mockSaveFile(fileName, content),
  },
}));

const RESULT = {
  created_user_count: 1,
  created_store_count: 0,
  password_count: 1,
  passwords_file: { file_name: 'passwords.csv', content: 'Name,Login' },
};

async function chooseFile(responses: FakeResponses = {}, size = 100) {
  mockPickFile.mockResolvedValue({ name: 'staff.csv', size });
  const app = await renderApp({
    user: ADMIN,
    route: ['RosterImport'],
    responses: { previewRoster: buildRosterPreview(), importRoster: RESULT, ...responses },
  });
  await pressControl('Choose file');
  return app;
}

test('a row error shows its row and cause, and blocks the import', async () => {
  const failedRow = buildRosterRow({ row_number: 7, display_name: 'Bo Li', status: 'error', error: 'Unknown role.' });

  await chooseFile({ previewRoster: buildRosterPreview({ rows: [buildRosterRow(), failedRow] }) });

  expect(screen.getByText('Row 7 · Bo Li')).toBeOnTheScreen();
  expect(screen.getByText('Unknown role.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 user' })).toBeDisabled();
});

test("a refused file shows the server's reason", async () => {
  await chooseFile({ previewRoster: createRefusal(422, 'invalid_input', 'No header row.') });

  expect(screen.getByText('No header row.')).toBeOnTheScreen();
});

test('a file over 2 MB is refused without an upload', async () => {
  const { fakeApi } = await chooseFile({}, 2 * 1024 * 1024 + 1);

  expect(screen.getByText(/over 2 MB/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('previewRoster')).toEqual([]);
});

test('the passwords are saved as a file', async () => {
  await chooseFile();
  await pressControl('Import 1 user');

  await pressControl('Download passwords');

  expect(mockSaveFile).toHaveBeenCalledWith('passwords.csv', 'Name,Login');
});

test('leaving before the download asks first', async () => {
  await chooseFile();
  await pressControl('Import 1 user');

  await pressControl('Back');

  expect(screen.getByText('Leave without the passwords?')).toBeOnTheScreen();
});

test('an import whose response was lost leads to new passwords', async () => {
  const { fakeApi } = await chooseFile({ importRoster: TIMEOUT });
  const rows = [buildRosterRow({ status: 'existing' })];
  fakeApi.respond({ previewRoster: buildRosterPreview({ rows, reissuable_count: 1 }) });
  await pressControl('Import 1 user');
  fakeApi.respond({ importRoster: { ...RESULT, created_user_count: 0 } });

  await setSwitch('Issue new temporary passwords', true);
  await pressControl('Issue passwords');

  expect(screen.getByText('New passwords issued')).toBeOnTheScreen();
});
