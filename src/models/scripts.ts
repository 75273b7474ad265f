// Plain text keeps raised and lowered characters apart from the line, or 10⁹ would read as 109.
const PLAIN = '0123456789+-−=()';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾';
const LOWERED = '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎';

const shiftTo =
  (alphabet: string, marker: string) =>
  (text: string): string => {
    const shifted = [...text].map(char => (char === ' ' ? char : alphabet[PLAIN.indexOf(char)]));
    return shifted.every(Boolean) ? shifted.join('') : marker + text;
  };

export const raised = shiftTo(RAISED, '^');
export const lowered = shiftTo(LOWERED, '_');

export const RAISED_RUN = new RegExp(`[${RAISED}]+`, 'g');
