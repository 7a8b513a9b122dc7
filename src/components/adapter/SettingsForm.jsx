import { formatIdentifier } from '../../utils/formatIdentifier';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { PowerLimitCard } from './PowerLimitCard';

const CHARGING_MODES = [
  { value: 'auto', label: 'Automatically' },
  { value: 'manual', label: 'When I tap Start' },
];

/** `onChange` receives only the key that changed. */
export function SettingsForm({ settings, maxPowerKw, isDisabled, onChange }) {
  return (
    <>
      <Card>
        <AppText weight="semiBold">Start charging</AppText>
        <SegmentedControl
          label="Start charging"
          options={CHARGING_MODES}
          value={settings.chargingMode}
          isDisabled={isDisabled}
          onValueChange={chargingMode => onChange({ chargingMode })}
        />
      </Card>
      <PowerLimitCard
        limitKw={settings.powerLimitKw}
        maxPowerKw={maxPowerKw}
        isDisabled={isDisabled}
        onChange={powerLimitKw => onChange({ powerLimitKw })}
      />
      <ListCard>
        <SwitchRow
          title="Voltage matching"
          subtitle="Helps when car and charger voltages differ"
          value={settings.voltageMatching}
          isDisabled={isDisabled}
          onValueChange={voltageMatching => onChange({ voltageMatching })}
        />
        {Object.entries(settings.features).map(([key, isEnabled]) => (
          <SwitchRow
            key={key}
            title={formatIdentifier(key)}
            value={isEnabled}
            isDisabled={isDisabled}
            onValueChange={value => onChange({ features: { [key]: value } })}
          />
        ))}
      </ListCard>
    </>
  );
}
