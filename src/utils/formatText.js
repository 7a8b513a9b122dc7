/** "1,512". */
export function formatInteger(value) {
  // The first call of toLocaleString loads locale data, which takes over a frame.
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 visit" or "2 visits". */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present: "7 Jan, 18:10 · 20 → 80%". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Makes the spaces in `text` non-breaking. */
export function preventWrapping(text) {
  return text.replace(/ /g, '\u00a0');
}

export function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}
