import { RADIO_FAULTS } from '../../bluetooth/bluetoothRadio';
import { ADAPTER_FAULTS } from '../../emulator/adapterFaults';
import { ButtonRow, Checkbox, Section } from './PanelInputs';

const FAULTS = Object.entries({ ...ADAPTER_FAULTS, ...RADIO_FAULTS });

export function AdapterSection({ environment: { controls } }) {
  const { activeFaults, isInRange, pin } = controls.getAdapterState();

  return (
    <Section title="Emulator">
      <p className="panel-field">
        Test PIN <code>{pin}</code>
      </p>
      <Checkbox
        label="In range"
        isChecked={isInRange}
        onChange={controls.setInRange}
      />
      <ButtonRow
        actions={{
          'Drop connection': controls.dropConnection,
          Reboot: controls.rebootAdapter,
          'New PIN from another phone': controls.changePinFromAnotherPhone,
          'Second unit nearby': () => controls.setSecondAdapterInRange(true),
        }}
      />
      <details>
        <summary>Faults ({activeFaults.length} active)</summary>
        {FAULTS.map(([name, description]) => (
          <Checkbox
            key={name}
            label={description}
            isChecked={activeFaults.includes(name)}
            onChange={isActive => controls.setFault(name, isActive)}
          />
        ))}
      </details>
    </Section>
  );
}
