const NO_VALUE = '—';
const countFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Formats a percentage that the server has already rounded. Null means that there is nothing to divide by. */
export function formatPercentage(percentage: number | null | undefined): string {
  return percentage == null ? NO_VALUE : `${percentage.toFixed(1)}%`;
}

export function formatCount(count: number | null | undefined): string {
  return count == null ? NO_VALUE : countFormat.format(count);
}
