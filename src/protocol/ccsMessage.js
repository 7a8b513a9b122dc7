// Names of DIN 70121, and of ISO 15118-2 where they differ.
const TITLES = new Map(
  Object.entries({
    supportedAppProtocol: 'Protocol selection',
    SessionSetup: 'Session setup',
    ServiceDiscovery: 'Available services',
    ServicePaymentSelection: 'Payment method',
    PaymentServiceSelection: 'Payment method',
    ContractAuthentication: 'Payment check',
    Authorization: 'Payment check',
    ChargeParameterDiscovery: 'Limits',
    CableCheck: 'Cable check',
    PreCharge: 'Power-up',
    PowerDelivery: 'Power on or off',
    CurrentDemand: 'Charging',
    WeldingDetection: 'Contactor check',
    SessionStop: 'Session end',
  }),
);

// Indexed by DC_EVSEStatusCode. Higher codes are reserved.
const EVSE_STATUSES = [
  { name: 'NotReady' },
  { name: 'Ready' },
  { name: 'Shutdown', reason: 'shutdown' },
  { name: 'UtilityInterruptEvent', reason: 'utilityInterrupt' },
  { name: 'IsolationMonitoringActive' },
  { name: 'EmergencyShutdown', reason: 'emergencyStop' },
  { name: 'Malfunction', reason: 'malfunction' },
];

/** Decodes a CCS log record to the shape that `decodeGbtFrame` returns. */
export function decodeCcsMessage({
  messageName,
  responseCode,
  evseStatusCode,
}) {
  const status = EVSE_STATUSES[evseStatusCode];
  const isRefusal = responseCode?.startsWith('FAILED');
  return {
    name: messageName,
    title: TITLES.get(messageName) ?? 'Other message',
    sender: 'charger',
    isPeriodic: false,
    values:
      evseStatusCode === null
        ? []
        : [`Status: ${status?.name ?? evseStatusCode}`],
    reasons: [isRefusal && 'requestRefused', status?.reason].filter(Boolean),
  };
}
