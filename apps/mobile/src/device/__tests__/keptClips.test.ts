import { File } from 'expo-file-system';
import { createClips } from '../clips';

jest.mock('expo-camera', () => ({}));
jest.mock('expo-image-picker', () => ({}));

const mockPaths = new Set();

// As on a phone, a folder must exist to be listed, deleted or moved into.
jest.mock('expo-file-system', () => {
  const pathsIn = folder => {
    if (!mockPaths.has(folder)) throw new Error(`${folder} does not exist`);
    return [...mockPaths].filter(path => path.startsWith(`${folder}/`));
  };
  const uriOf = parts => parts.join('/');
  return {
    Paths: { cache: 'cache' },
    Directory: function Directory(...parts) {
      const uri = uriOf(parts);
      return {
        uri,
        exists: mockPaths.has(uri),
        create: () => parts.forEach((_, index) => mockPaths.add(uriOf(parts.slice(0, index + 1)))),
        list: () => pathsIn(uri).map(path => ({ uri: path })),
        delete: () => [...pathsIn(uri), uri].forEach(path => mockPaths.delete(path)),
      };
    },
    File: function File(...parts) {
      const uri = uriOf(parts);
      return {
        uri,
        async move(folder) {
          folder.list();
          mockPaths.delete(uri);
          mockPaths.add(`${folder.uri}/${uri.split('/').at(-1)}`);
        },
      };
    },
  };
});

describe('a clip on the phone', () => {
  const clips = createClips('https://api.example.com');
  const key = { userId: 'ada', sessionId: 'monday', videoId: 'squats' };
  const filmed = { uri: 'cache/Camera/1.mov' };
  beforeEach(() => mockPaths.clear());

  it('keeps its extension', async () => {
    await clips.keep(key, filmed);

    expect(clips.find(key)).toEqual({ uri: 'cache/clips/ada/monday/squats/1.mov' });
  });

  it('is found once it is downloaded', async () => {
    File.downloadFileAsync = async (_url, file) => mockPaths.add(file.uri);

    await clips.download(key, 'token', {});

    expect(clips.find(key)).toEqual({ uri: 'cache/clips/ada/monday/squats/rung-clip.mp4' });
  });

  it('is not found when its download broke off', async () => {
    File.downloadFileAsync = async (_url, file) => {
      mockPaths.add(file.uri);
      throw new Error('The connection was lost.');
    };

    await Promise.allSettled([clips.download(key, 'token', {})]);

    expect(clips.find(key)).toBeNull();
  });

  it('goes with its session', async () => {
    await clips.keep(key, filmed);

    clips.removeOfSession('ada', 'monday');

    expect(clips.find(key)).toBeNull();
  });

  it('stays when an account that has no clips is removed', async () => {
    await clips.keep(key, filmed);

    clips.removeOfUser('bo');

    expect(clips.find(key)).not.toBeNull();
  });
});
