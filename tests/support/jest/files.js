/** A stand-in for the calls of react-native-fs that the app makes. `disk` holds each file's base64 by its path. */
const disk = new Map();

module.exports = {
  disk,
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(async () => {}),
  exists: jest.fn(async (path) => disk.has(path)),
  writeFile: jest.fn(async (path, base64) => void disk.set(path, base64)),
  unlink: jest.fn(async (path) => {
    const found = [...disk.keys()].filter((file) => file === path || file.startsWith(`${path}/`));
    if (found.length === 0) throw new Error('ENOENT');
    found.forEach((file) => disk.delete(file));
  }),
};
