export { EditEntryScreen as default } from '@/features/time/editor/EntryEditorScreen';
