import { decodeSerialBytes, SERIAL_BYTES } from './serial';

export const SERVICE_UUID = '7b1e0001-5c4d-4f8a-9a37-2d6c8e41b0f5';
export const REQUEST_CHARACTERISTIC_UUID =
  '7b1e0002-5c4d-4f8a-9a37-2d6c8e41b0f5';
export const RESPONSE_CHARACTERISTIC_UUID =
  '7b1e0003-5c4d-4f8a-9a37-2d6c8e41b0f5';

export const ATT_HEADER_BYTES = 3;
const MAX_PACKET_BYTES = 512;
const COMPANY_ID_BYTES = 2;

/** Returns the number of bytes that one write or notification can hold. */
export function getPacketSize(mtu) {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_PACKET_BYTES);
}

/** Returns the serial in a scan response's manufacturer data, or null. */
export function decodeAdvertisedSerial(manufacturerData) {
  return decodeSerialBytes(
    manufacturerData.subarray(
      COMPANY_ID_BYTES,
      COMPANY_ID_BYTES + SERIAL_BYTES,
    ),
  );
}
