const SENDERS = {
  car: { name: 'Car', icon: 'car-electric' },
  adapter: { name: 'Adapter', icon: 'ev-plug-ccs2' },
  charger: { name: 'Charger', icon: 'ev-station' },
};
const UNKNOWN_SENDER = { name: 'Unknown sender', icon: 'help' };

/** The name and icon for the `sender` of a log message. */
export function describeSender(sender) {
  return SENDERS[sender] ?? UNKNOWN_SENDER;
}
