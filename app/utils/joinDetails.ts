/** Returns "Walk-in · 24 min", without the empty parts. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
