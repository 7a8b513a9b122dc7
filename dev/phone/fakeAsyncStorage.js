import { createStorageAccess } from './storageAccess';

export function createFakeAsyncStorage(phone, appProcess) {
  const records = createStorageAccess(phone, appProcess, 'records');
  return {
    getItem: records.readValue,
    setItem: records.writeValue,
    removeItem: records.deleteValue,
    getAllKeys: records.listKeys,
  };
}
