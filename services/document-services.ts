import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createFailure, createSuccess } from '@/lib/result';
import {
  MIME_TYPES,
  type DocumentService,
  type DocumentServices,
  type Paper,
  type SharedFile,
} from '@/lib/services/document-services';

/** Some Android providers report a CSV file as an Excel workbook, as `application/csv` or without a type. */
const TEXT_FILE_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

/**
 * Deletes the previous shared file. It cannot be deleted when the share sheet closes, because on Android
 * the receiving app reads it afterwards.
 */
function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function printPdf(html: string, { widthPt, heightPt, marginPt }: Paper): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // Only iOS reads `margins`. Android takes them from the document's `@page` rule.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  });
  return new File(uri);
}

async function shareFile(file: SharedFile): Promise<void> {
  const target = new File(resetShareDirectory(), `${file.name}.${file.format}`);
  if (file.format === 'pdf') {
    const pdf = await printPdf(file.html, file.paper);
    await pdf.move(target);
  } else {
    target.write(file.text);
  }
  await shareAsync(target.uri, { mimeType: MIME_TYPES[file.format], dialogTitle: file.name });
}

const shareText: DocumentService['shareText'] = async ({ subject, text }) => {
  // Android reads a mail's subject from `title`, and iOS from `subject`.
  await Share.share({ title: subject, message: text }, { subject });
};

async function readFontBase64(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Font asset ${assetId} has no localUri after downloadAsync`);
  return new File(localUri).base64();
}

const pickTextFile: DocumentService['pickTextFile'] = async ({ maxByteCount }) => {
  const { assets } = await getDocumentAsync({ type: TEXT_FILE_TYPES });
  const asset = assets?.[0];
  if (!asset) return createFailure({ code: 'cancelled' });
  const cachedCopy = new File(asset.uri);
  try {
    // An Android provider can omit `asset.size`.
    if (cachedCopy.size > maxByteCount) return createFailure({ code: 'too_large' });
    // `File.text` differs by platform: iOS throws on an invalid byte, and Android keeps the byte order mark.
    return createSuccess({ name: asset.name, text: new TextDecoder().decode(await cachedCopy.bytes()) });
  } finally {
    cachedCopy.delete();
  }
};

export function createDocumentServices(): DocumentServices {
  const deleteSharedFile = async (): Promise<void> => void resetShareDirectory();
  return { documents: { shareFile, shareText, deleteSharedFile, readFontBase64, pickTextFile } };
}
