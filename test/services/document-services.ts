import { createFailure } from '@/lib/result';
import type { DocumentServices } from '@/lib/services/document-services';

/** Every member is a `jest.fn` spy. The file picker is cancelled until a test mocks its result. */
export function createFakeDocumentServices(): DocumentServices {
  return {
    documents: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      deleteSharedFile: jest.fn(async () => {}),
      readFontBase64: jest.fn(async () => 'Rk9OVA=='),
      pickTextFile: jest.fn(async () => createFailure({ code: 'cancelled' })),
    },
  };
}
