import { useEffect, useReducer } from 'react';
import { scenarios } from '../loadEnvironment';
import { AdapterSection } from './AdapterSection';
import { BackendSection } from './BackendSection';
import { ChargerSection } from './ChargerSection';
import { LockScreenSection } from './LockScreenSection';
import { NetworkSection } from './NetworkSection';
import { ButtonRow, Section, Select } from './PanelInputs';
import { PhoneSection } from './PhoneSection';
import './panel.css';

const REFRESH_INTERVAL_MS = 1000;

function openScenario(name) {
  const url = new URL(location.href);
  url.searchParams.set('scenario', name);
  location.assign(url);
}

/** Sections read the mutable environment, so the panel renders periodically. */
export function ControlPanel({ environment }) {
  const [, refreshPanel] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const { pin } = environment.controls.getAdapterState();
  return (
    <div className="panel-sections" onChange={refreshPanel}>
      <Section title="Control panel">
        <p className="panel-note">
          These controls stand in for the hardware. To begin, tap{' '}
          <b>Connect adapter</b> on the phone, enter <b>{pin}</b>, then press{' '}
          <b>Plug in</b> below.
        </p>
        <Select
          label="Reset to scenario"
          value="Choose…"
          options={Object.keys(scenarios).sort()}
          onChange={openScenario}
        />
        <ButtonRow actions={{ 'Restart the app': () => location.reload() }} />
      </Section>
      <ChargerSection environment={environment} />
      <AdapterSection environment={environment} />
      <LockScreenSection environment={environment} />
      <BackendSection environment={environment} />
      <NetworkSection environment={environment} />
      <PhoneSection environment={environment} />
    </div>
  );
}
