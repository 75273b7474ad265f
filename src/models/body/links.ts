const ALLOWED = /^(https?:\/\/|mailto:)\S/i;

/** The address that a body may link to: http, https or mailto. */
export function linkAddress(href: string | null | undefined): string | undefined {
  const address = href?.trim();
  return address && ALLOWED.test(address) ? address : undefined;
}
