export { EditClientScreen as default } from '@/features/clients/ClientEditorScreen';
