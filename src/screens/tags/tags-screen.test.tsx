import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildTrackedNap, buildTrackedNight } from '../../../test/fixtures/seed-sessions';
import { renderApp } from '../../../test/render-app';

function openTags() {
  const sessions = [
    buildTrackedNap({ tagNames: ['espresso'] }),
    buildTrackedNight([['still', 60]], { tagNames: ['Café'] }),
  ];
  return renderApp({ path: '/settings/tags', seed: { sessions } });
}

async function renameEspresso(app, name) {
  await app.press('espresso, 1 session');
  await app.fill('Tag name', name);
  await app.press('Save');
}

test('the empty state creates the first tag', async () => {
  const app = await renderApp({ path: '/settings/tags' });
  await app.press('Create a tag');
  await app.fill('Tag name', 'sofa');
  await app.press('Add tag');
  expect(screen.getByRole('button', { name: 'sofa, Not used yet' })).toBeOnTheScreen();
});

test('a slow database shows the loading state', async () => {
  const app = await renderApp({ path: '/settings/about' });
  app.phone.sqlite.gate = new Promise(() => {});
  await app.perform(() => router.navigate('/settings/tags'));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('"Try again" loads the tags after a failed read', async () => {
  const app = await renderApp({ path: '/settings/about', seed: { tagNames: ['sofa'] } });
  app.phone.sqlite.isUnavailable = true;
  await app.perform(() => router.navigate('/settings/tags'));
  app.phone.sqlite.isUnavailable = false;
  await app.press('Try again');
  expect(screen.getByRole('button', { name: 'sofa, Not used yet' })).toBeOnTheScreen();
});

test('creating an existing name says so', async () => {
  const app = await openTags();
  await app.press('New tag');
  await app.fill('Tag name', 'CAFÉ');
  await app.press('Add tag');
  expect(screen.getByText('You already have that tag')).toBeOnTheScreen();
});

test('a renamed tag keeps its sessions', async () => {
  await renameEspresso(await openTags(), 'tea');
  expect(screen.getByRole('button', { name: 'tea, 1 session' })).toBeOnTheScreen();
});

test.each([
  [' ', 'Enter a name.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('renaming to %p shows %p', async (name, expected) => {
  await renameEspresso(await openTags(), name);
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('renaming onto an existing name offers a merge', async () => {
  const app = await openTags();
  await renameEspresso(app, 'CAFÉ');
  await app.press('Merge');
  expect(screen.getByRole('button', { name: /session/ })).toHaveAccessibleName('Café, 2 sessions');
});

test('the delete confirmation gives the usage count', async () => {
  const app = await openTags();
  await app.press('espresso, 1 session');
  await app.press('Delete tag');
  expect(screen.getByText(/will be removed from 1 session\./)).toBeOnTheScreen();
});

test('a deleted tag leaves the list', async () => {
  const app = await openTags();
  await app.press('espresso, 1 session');
  await app.press('Delete tag');
  await app.press('Delete');
  expect(screen.getByRole('button', { name: /session/ })).toHaveAccessibleName('Café, 1 session');
});
