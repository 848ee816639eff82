import { Directory, File, Paths } from 'expo-file-system';

/** Synchronous text files in one directory that the OS does not purge. */
export function createFileStore(directoryName) {
  const getDirectory = () => new Directory(Paths.document, directoryName);
  const getFile = (name) => new File(getDirectory(), name);

  return {
    listNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    readText(name) {
      return getFile(name).textSync();
    },
    writeText(name, text) {
      const file = getFile(name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    },
    /** Atomic, because `toName` must not exist: with `overwrite`, Expo deletes and then moves. */
    moveFile(fromName, toName) {
      getFile(fromName).moveSync(getFile(toName));
    },
    deleteFile(name) {
      getFile(name).delete();
    },
  };
}
