import { selectPowerKw } from '../../../src/store/selectors/readingSelectors';
import {
  selectIsStale,
  selectLastSampleAt,
} from '../../../src/store/selectors/sessionSelectors';

/** Returns a set that receives the staleness of every later state. */
export function recordStaleness(store) {
  const values = new Set();
  store.subscribe(() => {
    if (selectPowerKw(store.getState()) !== null) {
      values.add(selectIsStale(store.getState()));
    }
  });
  return values;
}

export function getSampleAgeMs(store) {
  return Date.now() - selectLastSampleAt(store.getState());
}
