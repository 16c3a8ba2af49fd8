import { createNapSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';
import { parseInstant } from '../../test/parse-instant';
import { insertSession } from '../../test/stored-rows';

let services;
let phone;

beforeEach(async () => {
  ({ services, phone } = await launchApp());
});

function insertNap(hour, tagNames) {
  const times = { startedAt: parseInstant(`0${hour}:00`), endedAt: parseInstant(`0${hour}:30`) };
  return insertSession(services, { ...times, tagNames });
}

async function listUsage() {
  return (await services.tags.listTags()).map((tag) => [tag.name, tag.sessionCount]);
}

test('createTag normalizes the name', async () => {
  expect((await services.tags.createTag('  Cafe\u0301   au lait ')).name).toBe('Café au lait');
});

test('createTag returns the existing tag for a name in another case', async () => {
  const tag = await services.tags.createTag('Café');
  expect(await services.tags.createTag('CAFÉ')).toEqual(tag);
});

test('createTag stores SQL as text', async () => {
  await services.tags.createTag("'); drop table tag; --");
  expect(await listUsage()).toEqual([["'); drop table tag; --", 0]]);
});

test('createTag rejects a blank name', async () => {
  await expect(services.tags.createTag(' ')).rejects.toThrow('Enter a name.');
});

test('listTags returns the most used first', async () => {
  await insertNap(1, ['coffee', 'sofa']);
  await insertNap(2, ['sofa']);
  expect(await listUsage()).toEqual([
    ['sofa', 2],
    ['coffee', 1],
  ]);
});

test('listTags does not count a cancelled session', async () => {
  const tag = await services.tags.createTag('coffee');
  await services.session.start(createNapSetup({ tagIds: [tag.id] }));
  await services.session.cancel();
  await phone.settle();
  expect(await listUsage()).toEqual([['coffee', 0]]);
});

test('renameTag can change only the case', async () => {
  const tag = await services.tags.createTag('coffee');
  await services.tags.renameTag(tag.id, 'Coffee');
  expect(await listUsage()).toEqual([['Coffee', 0]]);
});

test('renameTag frees the previous name', async () => {
  const tag = await services.tags.createTag('coffee');
  await services.tags.renameTag(tag.id, 'tea');
  expect((await services.tags.createTag('coffee')).id).not.toBe(tag.id);
});

test("renameTag rejects another tag's name", async () => {
  await services.tags.createTag('Café');
  const tag = await services.tags.createTag('tea');
  await expect(services.tags.renameTag(tag.id, 'CAFÉ')).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_UNIQUE',
  });
});

test('mergeTags counts a session with both tags once', async () => {
  await insertNap(1, ['espresso']);
  await insertNap(2, ['espresso', 'coffee']);
  await insertNap(3, ['coffee']);
  const [coffee, espresso] = await services.tags.listTags();
  await services.tags.mergeTags(espresso.id, coffee.id);
  expect(await listUsage()).toEqual([['coffee', 3]]);
});

test('deleteTag keeps the sessions', async () => {
  const session = await insertNap(1, ['coffee']);
  const [coffee] = await services.tags.listTags();
  await services.tags.deleteTag(coffee.id);
  expect(await services.history.getDetail(session.id)).toMatchObject({ session, tags: [] });
});
