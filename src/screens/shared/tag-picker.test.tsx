import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

const FIFTY_TAG_NAMES = Array.from({ length: 50 }, (_, index) => `tag ${index + 10}`);

test('fifty tags take three chips and a button for the rest', async () => {
  await renderApp({ seed: { tagNames: FIFTY_TAG_NAMES } });
  expect(screen.getAllByRole('checkbox', { name: /^tag / })).toHaveLength(3);
  expect(screen.getByRole('button', { name: '47 more tags' })).toBeOnTheScreen();
});

test('a tag found in the sheet becomes a selected chip', async () => {
  const app = await renderApp({ seed: { tagNames: FIFTY_TAG_NAMES } });
  await app.press('47 more tags');
  await app.fill('Tag name', '59');
  await app.press('tag 59', 'checkbox');
  await app.press('Done');
  expect(screen.getByRole('checkbox', { name: 'tag 59' })).toBeChecked();
});

test('typing an existing name in another case selects that tag', async () => {
  const app = await renderApp({ seed: { tagNames: ['Café'] } });
  await app.press('New tag');
  await app.fill('Tag name', 'CAFÉ');
  await app.press('Add tag');
  expect(screen.getByRole('checkbox', { name: /café/i })).toBeChecked();
});

test('a failed save keeps the typed name', async () => {
  const app = await renderApp();
  await app.press('New tag');
  await app.fill('Tag name', 'coffee');
  app.phone.sqlite.failingWriteCount = Infinity;
  await app.press('Add tag');
  expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('coffee');
});

test('closing the sheet with a typed name asks first', async () => {
  const app = await renderApp();
  await app.press('New tag');
  await app.fill('Tag name', 'coffee');
  await app.press('Close');
  expect(screen.getByRole('heading', { name: 'Discard this name?' })).toBeOnTheScreen();
});

test('a 60-character name is limited to one line in its chip', async () => {
  await renderApp({ seed: { tagNames: ['w'.repeat(60)] } });
  expect(screen.getByText('w'.repeat(60))).toHaveProp('numberOfLines', 1);
});
