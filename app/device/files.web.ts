import type { FileAccess } from './types';

// Safari reads the object URL only after the user confirms the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

function saveFile(fileName: string, content: string | Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

function pickFile(accept: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  // Safari on iOS may not fire `change` on a detached input.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function copyFile(file: File): Promise<File> {
  return new File([await file.arrayBuffer()], file.name);
}

export const fileAccess: FileAccess | null = { saveFile, pickFile, copyFile };
