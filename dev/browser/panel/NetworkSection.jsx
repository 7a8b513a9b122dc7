import { useEffect, useState } from 'react';
import { BEHAVIOR_NAMES } from '../../network/behaviors';
import { ButtonRow, Section, Select } from './PanelInputs';

const CONTROL_URL = '/test-network/control';
const POLL_INTERVAL_MS = 500;

/** Passes each start that the test network accepts on to the emulated charger. */
function useServerBehavior(environment) {
  const [behaviorName, setBehaviorName] = useState(BEHAVIOR_NAMES[0]);

  useEffect(() => {
    if (!environment.usesRealServer()) {
      return undefined;
    }
    let resultCount = Infinity;

    async function pollNetwork() {
      const response = await fetch(CONTROL_URL).catch(() => null);
      if (!response?.ok) {
        return;
      }
      const network = await response.json();
      for (const { evseUid, body } of network.sentResults.slice(resultCount)) {
        if (body.result === 'ACCEPTED') {
          environment.controls.authorizeOutlet(evseUid);
        }
      }
      resultCount = network.sentResults.length;
      setBehaviorName(network.behaviorName);
    }

    const intervalId = setInterval(pollNetwork, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [environment]);

  return {
    value: behaviorName,
    onChange(name) {
      setBehaviorName(name);
      fetch(CONTROL_URL, { method: 'PUT', body: name });
    },
  };
}

export function NetworkSection({ environment }) {
  const { controls } = environment;
  const serverBehavior = useServerBehavior(environment);
  const inMemoryBehavior = {
    value: controls.getBackendState().testNetwork.behaviorName,
    onChange: behaviorName => controls.updateTestNetwork({ behaviorName }),
  };

  return (
    <Section title="Test network">
      <Select
        label="Behavior"
        options={BEHAVIOR_NAMES}
        {...(environment.usesRealServer() ? serverBehavior : inMemoryBehavior)}
      />
      <ButtonRow
        actions={{
          'Plug in at A1': controls.plugInAtOutlet,
          'Plug in at A2, id 00': () =>
            controls.plugInAtOutlet({ label: 'A2', hasChargerId: false }),
          'Pay by card': controls.releaseHold,
        }}
      />
    </Section>
  );
}
