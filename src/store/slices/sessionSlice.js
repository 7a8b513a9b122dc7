import { createAction, createSlice, original } from '@reduxjs/toolkit';
import {
  applyBackfill,
  markSamplesMissed,
} from '../../domain/session/sessionRecord';
import { adapterUnpaired } from './adapterSlice';
import {
  reduceLinkClosure,
  reduceSample,
  reduceSampleTimeout,
  reduceStatus,
} from './sessionEventReducers';

/** Each fires once per real session. The payload is the session's summary. */
export const sessionStarted = createAction('session/sessionStarted');
export const sessionEnded = createAction('session/sessionEnded');

const initialState = {
  /** The last status. It outlives the connection only in an active session. */
  status: null,
  /** `status` arrived on the connection that is open now. */
  isStatusCurrent: false,
  /** The SessionRecord of the current session, or else of the last known one. */
  record: null,
  /**
   * Null unless connected to an active session.
   *
   * @type {null|'awaiting'|'live'|'timedOut'}
   */
  sampleStatus: null,
  /**
   * After authentication the adapter repeats its latest sample, however old.
   * After a suspension the system delivers one that it held back.
   */
  mayNextSampleBeOld: false,
  /** The adapter may have stopped measuring, which only a second sample disproves. */
  hasSampleTimedOut: false,
  /** @type {null|'sent'|'acknowledged'|'unconfirmed'|'notConnected'} */
  stopStep: null,
  /** @type {null|'pending'|'failed'|'notConnected'} */
  startStatus: null,
  /** @type {null|{speed: number, realRecord: ?object}} */
  simulation: null,
};

/** An open session continues while the phone receives nothing. */
function markUnobserved(record) {
  return record.isClosed ? record : markSamplesMissed(record);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    statusReceived: reduceStatus,
    sampleReceived: reduceSample,
    samplesTimedOut: reduceSampleTimeout,
    linkClosed: reduceLinkClosure,

    lastSessionRestored(state, { payload: record }) {
      state.record = markUnobserved(record);
    },
    backfillCompleted(state, { payload: backfill }) {
      state.record = applyBackfill(original(state).record, backfill);
    },
    /** The link has been down for too long to present the session as active. */
    statusExpired: ({ record }) => ({ ...initialState, record }),

    stopStepChanged(state, { payload: stopStep }) {
      state.stopStep = stopStep;
    },
    startStatusChanged(state, { payload: startStatus }) {
      state.startStatus = startStatus;
    },

    simulationStarted: ({ record }) => ({
      ...initialState,
      simulation: { speed: 1, realRecord: record },
    }),
    simulationSpeedChanged(state, { payload: speed }) {
      state.simulation.speed = speed;
    },
    simulationExited: ({ simulation }) => ({
      ...initialState,
      record: simulation.realRecord,
    }),
  },
  extraReducers: builder => {
    builder.addCase(adapterUnpaired, ({ record }) => ({
      ...initialState,
      record: record && markUnobserved(record),
    }));
  },
  selectors: {
    selectAdapterStatus: state => state.status,
    selectIsStatusCurrent: state => state.isStatusCurrent,
    selectSessionRecord: state => state.record,
    selectSampleStatus: state => state.sampleStatus,
    selectStopStep: state => state.stopStep,
    selectIsSimulated: state => state.simulation !== null,
    selectSimulationSpeed: state => state.simulation?.speed ?? 1,
  },
});

export const {
  statusReceived,
  sampleReceived,
  samplesTimedOut,
  linkClosed,
  lastSessionRestored,
  backfillCompleted,
  statusExpired,
  stopStepChanged,
  startStatusChanged,
  simulationStarted,
  simulationSpeedChanged,
  simulationExited,
} = sessionSlice.actions;
export const {
  selectAdapterStatus,
  selectIsStatusCurrent,
  selectSessionRecord,
  selectSampleStatus,
  selectStopStep,
  selectIsSimulated,
  selectSimulationSpeed,
} = sessionSlice.selectors;
