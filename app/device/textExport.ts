import { Share } from 'react-native';

export const TEXT_EXPORT_METHOD: 'share' | 'copy' = 'share';

export async function exportText(text: string): Promise<void> {
  await Share.share({ message: text });
}
