/** The emulator's controls for React Native's Dev Menu, by item title. */
export function createMenuActions(controls) {
  function toggleFault(name) {
    const isActive = controls.getAdapterState().activeFaults.includes(name);
    controls.setFault(name, !isActive);
  }

  return {
    'Adapter: plug in': () => controls.plugIn(),
    'Adapter: unplug': () => controls.unplug(),
    'Adapter: skip 5 minutes': () => controls.fastForward(300),
    'Adapter: end by the charger': () =>
      controls.endSession({ endReason: 'charger' }),
    'Adapter: end with a fault': () =>
      controls.endSession({ endReason: 'fault', faultCode: 'overTemperature' }),
    'Adapter: add a past session': () => controls.addLogEntry(),
    'Adapter: drop the connection': () => controls.dropConnection(),
    'Adapter: toggle out of range': () =>
      controls.setInRange(!controls.getAdapterState().isInRange),
    'Adapter: toggle ignoring Stop': () => toggleFault('ignoreStop'),
    'Adapter: toggle failing firmware transfers': () =>
      toggleFault('failTransfer'),
  };
}
