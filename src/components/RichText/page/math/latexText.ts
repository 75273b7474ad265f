const SPELLED_OUT: Record<string, string | undefined> = {
  '\\': '\\textbackslash{}',
  '^': '\\textasciicircum{}',
  '~': '\\textasciitilde{}',
};

/** Words as LaTeX that draws them as they are. */
export const latexText = (text: string): string =>
  `\\text{${text.replace(/[\\^~#$%&_{}]/g, sign => SPELLED_OUT[sign] ?? `\\${sign}`)}}`;
