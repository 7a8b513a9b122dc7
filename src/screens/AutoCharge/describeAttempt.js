import { describeAttemptFailure, needsPicker } from '../../domain/autoCharge';

/** Returns the props of HeroMessage. */
export function describeAttempt(attempt) {
  const { status, evseLabel, networkName } = attempt;
  const failure = describeAttemptFailure(attempt);
  if (failure) {
    return {
      icon: 'flash-alert-outline',
      tone: 'caution',
      title: failure.title,
      message: failure.description,
    };
  }
  if (needsPicker(status)) {
    return {
      icon: 'ev-station',
      tone: 'accent',
      title: 'Which outlet is yours?',
      message:
        'Choose it and Auto Charge starts it for you. Or pay at the charger.',
    };
  }
  if (status === 'searching') {
    return {
      icon: 'flash-auto',
      title: 'Finding your outlet',
      message: 'Auto Charge is looking for this charger in your networks.',
    };
  }
  return {
    icon: 'flash-auto',
    title: `Starting outlet ${evseLabel}`,
    message: `With your ${networkName} account. There’s no need to pay at the charger.`,
  };
}
