/** Asynchronous access to one of the phone's tables, such as 'records'. */
export function createStorageAccess(phone, appProcess, tableName) {
  async function beginAccess(eventName, key) {
    await appProcess.waitIfTerminated();
    // A handler may terminate the process, which then skips the access.
    phone.events.emit(eventName, { tableName, key });
    await appProcess.waitIfTerminated();
    return phone.state[tableName];
  }

  return {
    async readValue(key) {
      const table = await beginAccess('storageRead', key);
      return table[key] ?? null;
    },

    async listKeys() {
      return Object.keys(await beginAccess('storageRead', null));
    },

    async writeValue(key, value) {
      const table = await beginAccess('storageWrite', key);
      if (phone.state.isDiskFull) {
        throw new Error(`ENOSPC: no space left on device, write ${key}`);
      }
      table[key] = value;
      phone.updateState({ [tableName]: table });
    },

    async deleteValue(key) {
      const table = await beginAccess('storageWrite', key);
      delete table[key];
      phone.updateState({ [tableName]: table });
    },
  };
}
