import { Paths } from 'expo-file-system';
import { removeSharedFiles } from '../shareFile';

jest.mock('expo-file-system', () => ({ Paths: { cache: { list: jest.fn() } } }));

it('removes exported files from the cache, and nothing else', () => {
  const cache = new Set(['rung-2027-01-04.csv', 'rung-errors.txt', 'ImagePicker']);
  Paths.cache.list.mockReturnValue(
    [...cache].map(name => ({ name, delete: () => cache.delete(name) })),
  );

  removeSharedFiles();

  expect([...cache]).toEqual(['ImagePicker']);
});
