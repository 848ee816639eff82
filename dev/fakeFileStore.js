/** An in-memory file store that, like the device's, refuses to move onto an existing file. */
export function createFakeFileStore() {
  const textsByName = new Map();

  function readText(name) {
    if (!textsByName.has(name)) throw new Error(`File ${name} does not exist`);
    return textsByName.get(name);
  }

  return {
    listNames: () => [...textsByName.keys()],
    readText,
    writeText(name, text) {
      textsByName.set(name, text);
    },
    moveFile(fromName, toName) {
      if (textsByName.has(toName)) throw new Error(`File ${toName} already exists`);
      textsByName.set(toName, readText(fromName));
      textsByName.delete(fromName);
    },
    deleteFile(name) {
      if (!textsByName.delete(name)) throw new Error(`File ${name} does not exist`);
    },
  };
}
