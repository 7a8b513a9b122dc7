import { useState } from 'react';
import { ButtonRow, Section, Select } from './PanelInputs';

const SPEED_MULTIPLIERS = [1, 10, 60];

export function ChargerSection({ environment: { controls } }) {
  const [replayError, setReplayError] = useState(null);
  const { state, pendingStep, speedMultiplier } = controls.getAdapterState();

  async function replayFile({ target }) {
    try {
      const csvText = await target.files[0].text();
      controls.replaySession({ csvText, speedMultiplier });
      setReplayError(null);
    } catch (error) {
      setReplayError(error.message);
    }
    target.value = '';
  }

  return (
    <Section title="Charger and car">
      <p className="panel-field">
        Session state <code>{pendingStep ?? state}</code>
      </p>
      <ButtonRow
        actions={{
          'Plug in': controls.plugIn,
          Unplug: controls.unplug,
          'Skip 5 min': () => controls.fastForward(300),
          'End by car': () => controls.endSession({ endReason: 'car' }),
          'End by charger': () => controls.endSession({ endReason: 'charger' }),
          'Insulation fault': () =>
            controls.endSession({
              endReason: 'fault',
              faultCode: 'insulation',
            }),
          'Add log entry': controls.addLogEntry,
        }}
      />
      <Select
        label="Speed multiplier"
        value={speedMultiplier}
        options={SPEED_MULTIPLIERS}
        onChange={value => controls.setSpeed(Number(value))}
      />
      <label className="panel-file">
        Replay a recorded charge
        <small>CSV: time_s, soc_percent, voltage_v, current_a</small>
        <input type="file" accept=".csv" onChange={replayFile} />
      </label>
      {replayError && <p role="alert">{replayError}</p>}
    </Section>
  );
}
