export function formatWrongPin(remainingAttempts) {
  const noun = remainingAttempts === 1 ? 'try' : 'tries';
  return `That PIN didn’t match. ${remainingAttempts} ${noun} left.`;
}
