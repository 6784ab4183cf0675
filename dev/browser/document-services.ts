import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

import { createFailure, createSuccess } from '@/lib/result';
import { MIME_TYPES, type DocumentService, type DocumentServices } from '@/lib/services/document-services';

function downloadText(fileName: string, mimeType: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Sharing downloads the file. A page cannot make a PDF, so a PDF downloads as its HTML, ready to print. */
const documents: DocumentService = {
  async shareFile(file) {
    if (file.format === 'pdf') downloadText(`${file.name}.html`, 'text/html', file.html);
    else downloadText(`${file.name}.${file.format}`, MIME_TYPES[file.format], file.text);
  },
  async shareText({ subject, text }) {
    downloadText(`${subject}.txt`, MIME_TYPES.txt, text);
  },
  // A download belongs to the browser.
  async deleteSharedFile() {},
  async readFontBase64(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  async pickTextFile({ maxByteCount }) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return createFailure({ code: 'cancelled' });
    if (file.size > maxByteCount) return createFailure({ code: 'too_large' });
    return createSuccess({ name: file.name, text: await file.text() });
  },
};

export function createBrowserDocumentServices(): DocumentServices {
  return { documents };
}
