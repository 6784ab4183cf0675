import type { DocumentServices } from '@/lib/services/document-services';

export function createFakeDocumentServices(): DocumentServices {
  return {};
}
