import { getTagKey, searchTags, selectVisibleTags, tagNameSchema } from './tag';

const createTags = (...names) => names.map((name) => ({ id: name, name, createdAt: 0 }));

describe('getTagKey', () => {
  test.each([
    ['Café', 'CAFÉ'],
    ['Café', 'Cafe\u0301'],
    ['Straße', 'STRASSE'],
    ['Кофе', 'КОФЕ'],
    ['eye mask', '  eye   mask '],
  ])('is equal for %p and %p', (first, second) => {
    expect(getTagKey(first)).toBe(getTagKey(second));
  });

  test('differs for names that differ by an accent', () => {
    expect(getTagKey('cafe')).not.toBe(getTagKey('café'));
  });
});

describe('tagNameSchema', () => {
  test('rejects a blank name', () => {
    expect(() => tagNameSchema.validateSync(' \n')).toThrow('Enter a name.');
  });

  test('accepts 60 emoji', () => {
    expect(tagNameSchema.isValidSync('😴'.repeat(60))).toBe(true);
  });

  test('rejects 61 characters', () => {
    expect(() => tagNameSchema.validateSync('a'.repeat(61))).toThrow('Use 60 characters or fewer.');
  });
});

test('searchTags matches any part of a name, ignoring case', () => {
  expect(searchTags(createTags('late café', 'sofa'), 'CAFÉ')).toEqual(createTags('late café'));
});

describe('selectVisibleTags', () => {
  const tags = createTags('a', 'b', 'c', 'd');

  test('returns the first tags when none is selected', () => {
    expect(selectVisibleTags(tags, [], 2)).toEqual(createTags('a', 'b'));
  });

  test('replaces the last visible tag with a selected one', () => {
    expect(selectVisibleTags(tags, ['d'], 2)).toEqual(createTags('a', 'd'));
  });

  test('exceeds maxCount to show every selected tag', () => {
    expect(selectVisibleTags(tags, ['b', 'c', 'd'], 2)).toEqual(createTags('b', 'c', 'd'));
  });
});
