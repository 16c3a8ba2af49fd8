import { Directory, File, Paths } from 'expo-file-system';

import { createFileTextStore } from './file-text-store';

const store = createFileTextStore('journal');

/** Runs `store.write(text)` and ends it at the first call of `File[methodName]`, like a kill. */
function interruptWrite(text, methodName) {
  jest.spyOn(File.prototype, methodName).mockImplementationOnce(() => {
    throw new Error('Process killed');
  });
  expect(() => store.write(text)).toThrow('Process killed');
}

beforeEach(() => store.clear());

test('a new store reads null', () => {
  expect(store.read()).toBeNull();
});

test('another instance reads the last of many texts', () => {
  for (let index = 1; index <= 12; index += 1) store.write(`Café ${index}`);

  expect(createFileTextStore('journal').read()).toBe('Café 12');
});

test('a write deletes the previous version', () => {
  store.write('first');
  store.write('second');

  expect(new Directory(Paths.document, 'journal').list()).toHaveLength(1);
});

test('clear removes the text', () => {
  store.write('first');

  store.clear();

  expect(store.read()).toBeNull();
});

test('an interrupted first write leaves the store empty', () => {
  interruptWrite('first', 'rename');

  expect(store.read()).toBeNull();
});

test.each([
  ['write', 'old'],
  ['rename', 'old'],
  ['delete', 'new'],
])('a write interrupted at File.%s leaves the %s text', (methodName, expectedText) => {
  store.write('old');

  interruptWrite('new', methodName);

  expect(store.read()).toBe(expectedText);
});

test('a write succeeds after an interrupted one', () => {
  interruptWrite('first', 'rename');

  store.write('second');

  expect(store.read()).toBe('second');
});
