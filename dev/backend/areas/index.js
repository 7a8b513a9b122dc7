import { createAccountArea } from './accountArea';
import { createAdapterArea } from './adapterArea';
import { createFirmwareArea } from './firmwareArea';
import { createNetworkLinkArea } from './networkLinkArea';
import { createStartArea } from './startArea';
import { createUploadArea } from './uploadArea';

/**
 * Each factory receives `{state, saveState, config}`, adds its tables to
 * `state`, and returns `{handlers, controls}`. `handlers` maps an operationId
 * to `({params, body, account, token}) => ({status, body?, headers?})`.
 * A control that changes `state` calls `saveState`; a handler need not.
 */
export const AREA_FACTORIES = [
  createAccountArea,
  createAdapterArea,
  createFirmwareArea,
  createNetworkLinkArea,
  createStartArea,
  createUploadArea,
];
