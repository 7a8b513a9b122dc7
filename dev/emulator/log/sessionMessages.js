// What the car (GB/T `frames`) and the charger (`ccsMessages`, each
// `[messageName, responseCode, evseStatusCode]`) exchange with the adapter.
import {
  CAN_IDS,
  buildHandshakeFrames,
  buildIdentificationFrames,
  buildParameterFrames,
  buildReadinessFrames,
  buildStatisticsFrames,
} from './gbtFrames';

const EvseStatus = {
  READY: 1,
  SHUTDOWN: 2,
  ISOLATION_MONITORING_ACTIVE: 4,
  MALFUNCTION: 6,
};

const BST_SOC_TARGET = [CAN_IDS.BST, '01000000'];
const BST_CHARGER_STOPPED = [CAN_IDS.BST, '40000000'];
const BST_INSULATION = [CAN_IDS.BST, '00010000'];
const BST_RELAY_FAULT = [CAN_IDS.BST, '00000400'];
const BST_OVERCURRENT = [CAN_IDS.BST, '00000001'];
const CST_CONFIGURED_CONDITION = [CAN_IDS.CST, '0100f0f0'];
const CST_MANUAL = [CAN_IDS.CST, '0400f0f0'];
const CST_CAR_STOPPED = [CAN_IDS.CST, '4000f0f0'];
const CST_OVERTEMPERATURE = [CAN_IDS.CST, '1001f0f0'];
const CST_ENERGY_NOT_DELIVERABLE = [CAN_IDS.CST, '1040f0f0'];
const CST_OTHER_FAULT = [CAN_IDS.CST, '1000f4f0'];
const CST_ABNORMAL_VOLTAGE = [CAN_IDS.CST, '1000f0f4'];
const BEM_CRM_TIMEOUT = [CAN_IDS.BEM, 'f1f0f0fc'];
const BEM_CRO_TIMEOUT = [CAN_IDS.BEM, 'f0f4f0fc'];
const BEM_CCS_TIMEOUT = [CAN_IDS.BEM, 'f0f0f1fc'];
const CEM_BRM_TIMEOUT = [CAN_IDS.CEM, 'fdf0c0fc'];
const CEM_BRO_TIMEOUT = [CAN_IDS.CEM, 'fcf4c0fc'];
const CEM_BCL_TIMEOUT = [CAN_IDS.CEM, 'fcf0c4fc'];

// Per phase: the CCS message that repeats, and the frame that reports a silent
// car or a silent charger.
const PHASE_EXCHANGES = {
  start: ['SessionSetup', CEM_BRM_TIMEOUT, BEM_CRM_TIMEOUT],
  payment: ['ContractAuthentication', CEM_BRM_TIMEOUT, BEM_CRM_TIMEOUT],
  cableCheck: ['CableCheck', CEM_BRO_TIMEOUT, BEM_CRO_TIMEOUT],
  precharge: ['PreCharge', CEM_BRO_TIMEOUT, BEM_CRO_TIMEOUT],
  charging: ['CurrentDemand', CEM_BCL_TIMEOUT, BEM_CCS_TIMEOUT],
  stopping: ['PowerDelivery', CEM_BCL_TIMEOUT, BEM_CCS_TIMEOUT],
};

export function buildPlugInMessages(session) {
  return {
    frames: buildHandshakeFrames(session),
    ccsMessages: [
      ['supportedAppProtocol', 'OK_SuccessfulNegotiation', null],
      ['SessionSetup', 'OK_NewSessionEstablished', null],
    ],
  };
}

/** The messages with which `session.phase` begins. */
export function buildPhaseMessages(session) {
  switch (session.phase) {
    case 'payment':
      return {
        frames: buildHandshakeFrames(session),
        ccsMessages: [
          ['ServiceDiscovery', 'OK', null],
          ['ServicePaymentSelection', 'OK', null],
          ['ContractAuthentication', 'OK', null],
        ],
      };
    case 'cableCheck':
      return {
        frames: [
          ...buildIdentificationFrames(session),
          ...buildParameterFrames(session),
        ],
        ccsMessages: [
          ['ChargeParameterDiscovery', 'OK', EvseStatus.READY],
          ['CableCheck', 'OK', EvseStatus.ISOLATION_MONITORING_ACTIVE],
        ],
      };
    case 'precharge':
      return {
        frames: buildReadinessFrames({ isChargerReady: false }),
        ccsMessages: [['PreCharge', 'OK', EvseStatus.READY]],
      };
    case 'charging':
      return {
        frames: buildReadinessFrames({ isChargerReady: true }),
        ccsMessages: [
          ['PowerDelivery', 'OK', EvseStatus.READY],
          ['CurrentDemand', 'OK', EvseStatus.READY],
        ],
      };
    case 'stopping':
      return {
        ccsMessages: [['PowerDelivery', 'OK', getFinalStatus(session)]],
      };
    case 'ended':
      return {
        frames: buildStatisticsFrames(session),
        ccsMessages: [
          ['WeldingDetection', 'OK', getFinalStatus(session)],
          ['SessionStop', 'OK', null],
        ],
      };
    default:
      return {};
  }
}

function getFinalStatus({ endReason }) {
  return endReason === 'charger' ? EvseStatus.SHUTDOWN : EvseStatus.READY;
}

/** The messages that say who interrupts `phase`, and why. */
export function buildShutdownMessages({ phase, endReason, faultCode }) {
  const [messageName, carTimeoutFrame, chargerTimeoutFrame] =
    PHASE_EXCHANGES[phase];
  switch (faultCode ?? endReason) {
    case 'user':
    case 'adapterButton':
      return { frames: [CST_MANUAL, BST_CHARGER_STOPPED] };
    case 'car':
      return { frames: [BST_SOC_TARGET, CST_CAR_STOPPED] };
    case 'charger':
      return {
        frames: [CST_CONFIGURED_CONDITION, BST_CHARGER_STOPPED],
        ccsMessages: [[messageName, 'OK', EvseStatus.SHUTDOWN]],
      };
    case 'carTimeout':
      return { frames: [carTimeoutFrame] };
    case 'chargerTimeout':
      return { frames: [chargerTimeoutFrame] };
    case 'paymentTimeout':
      return {
        frames: [chargerTimeoutFrame],
        ccsMessages: [[messageName, 'FAILED', null]],
      };
    case 'insulation':
      return {
        frames: [BST_INSULATION, CST_CAR_STOPPED],
        ccsMessages: [[messageName, 'FAILED', EvseStatus.SHUTDOWN]],
      };
    case 'voltageMismatch':
      return {
        frames: [CST_ABNORMAL_VOLTAGE, BST_CHARGER_STOPPED],
        ccsMessages: [[messageName, 'FAILED_WrongChargeParameter', null]],
      };
    case 'overTemperature':
      return { frames: [CST_OVERTEMPERATURE, BST_CHARGER_STOPPED] };
    case 'overCurrent':
      return { frames: [BST_OVERCURRENT, CST_CAR_STOPPED] };
    case 'carFault':
      return { frames: [BST_RELAY_FAULT, CST_CAR_STOPPED] };
    case 'chargerFault':
      return {
        frames: [CST_ENERGY_NOT_DELIVERABLE, BST_CHARGER_STOPPED],
        ccsMessages: [[messageName, 'FAILED', EvseStatus.MALFUNCTION]],
      };
    default:
      return { frames: [CST_OTHER_FAULT, BST_CHARGER_STOPPED] };
  }
}
