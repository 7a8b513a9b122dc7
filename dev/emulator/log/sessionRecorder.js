import { LogRecordType } from '../../../src/protocol/logEntry';
import { encodeSample } from '../session/sampleEncoding';
import { buildBatteryFrames, buildDemandFrames } from './gbtFrames';
import {
  buildPhaseMessages,
  buildPlugInMessages,
  buildShutdownMessages,
} from './sessionMessages';

const FRAME_SPACING_MS = 2;
const DEMAND_PERIOD_MS = 50;
const BATTERY_PERIOD_MS = 250;

/** Turns what happens in `session` into log records. */
export function createSessionRecorder({ session, appendRecord }) {
  function recordFrames(earliestTimeMs, frames) {
    for (const frame of frames) {
      const t = Math.max(
        earliestTimeMs,
        session.lastCanFrameTimeMs + FRAME_SPACING_MS,
      );
      session.lastCanFrameTimeMs = t;
      appendRecord([LogRecordType.CAN_FRAME, t, ...frame]);
    }
  }

  function recordMessages({ frames = [], ccsMessages = [] }) {
    for (const message of ccsMessages) {
      appendRecord([LogRecordType.CCS_MESSAGE, session.t, ...message]);
    }
    recordFrames(session.t, frames);
  }

  /** Records the CAN traffic of the second that led up to `sample`. */
  function recordChargingSecond(sample) {
    const demandFrames = buildDemandFrames(sample);
    const batteryFrames = buildBatteryFrames(sample);
    for (let offsetMs = 0; offsetMs < 1000; offsetMs += DEMAND_PERIOD_MS) {
      const t = sample.t - 1000 + offsetMs;
      if (t > session.lastCanFrameTimeMs) {
        recordFrames(t, demandFrames);
        recordFrames(
          t,
          offsetMs % BATTERY_PERIOD_MS === 0 ? batteryFrames : [],
        );
      }
    }
  }

  return {
    recordStatus: status =>
      appendRecord([LogRecordType.STATUS, session.t, status]),

    recordSample(sample) {
      const { t, soc, pkw, v, a, vReq, aReq, remMin } = encodeSample(sample);
      const readings = [soc, pkw, v, a, vReq, aReq, remMin];
      appendRecord([LogRecordType.SAMPLE, t, ...readings]);
    },

    recordPlugInMessages: () => recordMessages(buildPlugInMessages(session)),
    recordPhaseMessages: () => recordMessages(buildPhaseMessages(session)),

    recordShutdownMessages() {
      session.recentSamples
        .filter(sample => sample.state === 'charging')
        .forEach(recordChargingSecond);
      recordMessages(buildShutdownMessages(session));
    },
  };
}
