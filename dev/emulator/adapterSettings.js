/** The driver's settings, kept in `state.settings`. */
export function createAdapterSettings({ state, onChange }) {
  return {
    readSettings: () => state.settings,

    /** Applies the keys that are not null. Unknown features are ignored. */
    writeSettings(changes) {
      const { settings } = state;
      const features = Object.entries(settings.features).map(
        ([key, isEnabled]) => [
          key,
          Boolean(changes.features?.[key] ?? isEnabled),
        ],
      );
      state.settings = {
        chargingMode: changes.chargingMode ?? settings.chargingMode,
        voltageMatching: changes.voltageMatching ?? settings.voltageMatching,
        powerLimitKw: Math.min(
          changes.powerLimitKw ?? settings.powerLimitKw,
          state.maxPowerKw,
        ),
        features: Object.fromEntries(features),
      };
      onChange();
    },

    /** Makes the firmware report these features too. */
    addFeatures(addedFeatures) {
      const features = { ...state.settings.features, ...addedFeatures };
      state.settings = { ...state.settings, features };
      onChange();
    },

    setMaxPowerKw(maxPowerKw) {
      const powerLimitKw = Math.min(state.settings.powerLimitKw, maxPowerKw);
      state.maxPowerKw = maxPowerKw;
      state.settings = { ...state.settings, powerLimitKw };
      onChange();
    },
  };
}
