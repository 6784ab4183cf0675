import type { DocumentServices } from '@/lib/services/document-services';

export function createBrowserDocumentServices(): DocumentServices {
  return {};
}
