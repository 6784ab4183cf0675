export { NewEntryScreen as default } from '@/features/time/editor/EntryEditorScreen';
