import type { DocumentServices } from '@/lib/services/document-services';

export function createDocumentServices(): DocumentServices {
  return {};
}
