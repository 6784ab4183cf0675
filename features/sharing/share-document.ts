import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';

import type { Services } from '@/lib/services/services';
import type { SharedDocument } from '@/lib/sharing/document';
import { createDocumentFormatter } from '@/lib/sharing/document-formatter';
import { createFileName } from '@/lib/sharing/file-name';
import { renderHtml } from '@/lib/sharing/html/render-html';
import { PAPERS } from '@/lib/sharing/paper';
import { renderText } from '@/lib/sharing/render-text';
import { getCalendarDate } from '@/lib/time/calendar-date';
import type { UnitSystem } from '@/lib/units/unit-preferences';

/** Adds today's date to the title block, so that a printout can be told from an earlier one. */
export async function sharePdf(
  { documents, getDateTimeSettings }: Services,
  document: SharedDocument,
  unitSystem: UnitSystem,
): Promise<void> {
  const [regular, semibold] = await Promise.all([
    documents.readFontBase64(SpaceGrotesk_400Regular),
    documents.readFontBase64(SpaceGrotesk_600SemiBold),
  ]);
  const today = createDocumentFormatter(getDateTimeSettings()).formatDate(getCalendarDate(new Date()));
  const details = [...document.details, { label: 'Issued', value: today }];
  const paper = PAPERS[unitSystem];
  await documents.shareFile({
    format: 'pdf',
    name: createFileName(document.title, document.typeName),
    html: renderHtml({ ...document, details }, paper, { regular, semibold }),
    paper,
  });
}

/** Android passes a message in a 1 MB buffer that the whole process shares, at 2 bytes a character. */
const MAX_MESSAGE_LENGTH = 100_000;

/** A text that is too long for a message is shared as a file. */
export function shareText({ documents }: Services, document: SharedDocument): Promise<void> {
  const name = createFileName(document.title, document.typeName);
  const text = renderText(document);
  if (text.length > MAX_MESSAGE_LENGTH) return documents.shareFile({ format: 'txt', name, text });
  return documents.shareText({ subject: name, text });
}
