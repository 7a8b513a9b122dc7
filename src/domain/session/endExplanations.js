const END_REASON_EXPLANATIONS = new Map(
  Object.entries({
    user: {
      title: 'Stopped by you',
      description: 'The adapter confirmed the stop.',
      advice: null,
    },
    adapterButton: {
      title: 'Stopped on the adapter',
      description: 'Stop button on the adapter was pressed.',
      advice: null,
    },
    car: {
      title: 'Ended by the car',
      description:
        'The car asked to stop. It usually does when it reaches its charge limit.',
      advice: 'If you expected more, check the charge limit in the car.',
    },
    charger: {
      title: 'Ended by the charger',
      description: 'The session was stopped at the charger or by its network.',
      advice:
        'If that wasn’t you, check the charger’s screen and start again there.',
    },
  }),
);

const FAULT_EXPLANATIONS = new Map(
  Object.entries({
    carTimeout: {
      title: 'The car stopped responding',
      description: 'The adapter got no answer from the car in time.',
      advice:
        'Wake the car, check that the adapter sits fully in its socket, and start again.',
    },
    chargerTimeout: {
      title: 'The charger stopped responding',
      description: 'The adapter got no answer from the charger in time.',
      advice: 'Start again at the charger, or try another outlet.',
    },
    paymentTimeout: {
      title: 'Payment wasn’t confirmed',
      description: 'The charger stopped waiting for payment.',
      advice: 'Have your card or charging app ready, then start again.',
    },
    insulation: {
      title: 'The cable check failed',
      description:
        'The safety test found an insulation problem. Moisture or a damaged cable can cause it.',
      advice:
        'Don’t use a cable or adapter that is wet or damaged. Tell the charger’s operator.',
    },
    voltageMismatch: {
      title: 'The voltages didn’t match',
      description:
        'The charger couldn’t supply the voltage that the car’s battery needs.',
      advice:
        'Turn on Voltage matching in the Adapter tab, or try a charger with a higher voltage.',
    },
    overTemperature: {
      title: 'Too hot to continue',
      description: 'The adapter measured a temperature above its limit.',
      advice:
        'The adapter and plug may be hot. Let them cool, then try a lower power limit.',
    },
    overCurrent: {
      title: 'The current was too high',
      description: 'The charger delivered more current than was allowed.',
      advice: 'Try a lower power limit, or another charger.',
    },
    carFault: {
      title: 'The car reported a fault',
      description:
        'The car ended the session because of a problem on its side.',
      advice: 'Check the car’s display for a warning before you start again.',
    },
    chargerFault: {
      title: 'The charger reported a fault',
      description:
        'The charger ended the session because of a problem on its side.',
      advice: 'Check the charger’s screen, or try another outlet.',
    },
  }),
);

const UNKNOWN_FAULT_EXPLANATION = {
  title: 'Stopped by a fault',
  description: 'The adapter reported a problem that this app can’t identify.',
  advice:
    'Check the charger’s screen and the car’s display before you start again.',
};

const UNKNOWN_END_EXPLANATION = {
  title: 'Session ended',
  description: 'The adapter didn’t record why this session ended.',
  advice: null,
};

/**
 * Explains the end of a session in a driver's words. No text says that
 * unplugging is safe, because only the car and the charger know that.
 *
 * @returns {{title: string, description: string, advice: string | null}}
 */
export function explainSessionEnd({ endReason, faultCode }) {
  if (endReason === 'fault' || faultCode) {
    return FAULT_EXPLANATIONS.get(faultCode) ?? UNKNOWN_FAULT_EXPLANATION;
  }
  return END_REASON_EXPLANATIONS.get(endReason) ?? UNKNOWN_END_EXPLANATION;
}
