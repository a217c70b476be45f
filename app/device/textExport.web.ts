export const TEXT_EXPORT_METHOD: 'share' | 'copy' = 'copy';

export async function exportText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
