// Plain text keeps raised and lowered characters apart from the line, or 10⁹ would read as 109.
const PLAIN = '0123456789+-−=()';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾';
const LOWERED = '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎';
const SHIFTABLE = /^[\d+\-−=()\s]*$/;

const shiftTo =
  (alphabet: string, marker: string) =>
  (text: string): string =>
    SHIFTABLE.test(text)
      ? text.replace(/\S/g, char => alphabet.charAt(PLAIN.indexOf(char)))
      : marker + text;

export const raised = shiftTo(RAISED, '^');
export const lowered = shiftTo(LOWERED, '_');

export const RAISED_RUN = new RegExp(`[${RAISED}]+`, 'g');
