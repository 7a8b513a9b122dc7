import { Checkbox, Section, Select } from './PanelInputs';

const PERMISSION_NAMES = ['bluetooth', 'location', 'notifications'];
const PERMISSION_STATUSES = ['granted', 'requestable', 'blocked'];
const BATTERY_PERCENTS = [15, 80];
const LOCATIONS = {
  'A9 motorway': { lat: 52.0712, lon: 12.7461 },
  Leipzig: { lat: 51.3964, lon: 12.3972 },
  Prague: { lat: 50.0513, lon: 14.2931 },
  Salzburg: { lat: 47.8161, lon: 13.0087 },
  'No fix': null,
};

export function PhoneSection({ environment: { controls, phone } }) {
  const { batteryLevel, isDiskFull, isOnline, location } = phone.state;
  const locationName = Object.keys(LOCATIONS).find(
    name => LOCATIONS[name]?.lat === location?.lat,
  );

  return (
    <Section title="Phone">
      <Checkbox
        label="Bluetooth radio"
        isChecked={controls.getAdapterState().bluetoothState === 'PoweredOn'}
        onChange={isOn =>
          controls.setBluetoothState(isOn ? 'PoweredOn' : 'PoweredOff')
        }
      />
      <Checkbox
        label="Online"
        isChecked={isOnline}
        onChange={controls.setOnline}
      />
      <Checkbox
        label="Disk full"
        isChecked={isDiskFull}
        onChange={controls.setDiskFull}
      />
      <Select
        label="Battery percent"
        value={Math.round(batteryLevel * 100)}
        options={BATTERY_PERCENTS}
        onChange={value => controls.setBatteryPercent(Number(value))}
      />
      <Select
        label="Position"
        value={locationName ?? 'Other'}
        options={Object.keys(LOCATIONS)}
        onChange={name => controls.setLocation(LOCATIONS[name])}
      />
      {PERMISSION_NAMES.map(name => (
        <Select
          key={name}
          label={`Permission: ${name}`}
          value={controls.getPermission(name)}
          options={PERMISSION_STATUSES}
          onChange={status => controls.setPermission(name, status)}
        />
      ))}
    </Section>
  );
}
