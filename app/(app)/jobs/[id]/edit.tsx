export { EditJobScreen as default } from '@/features/jobs/JobEditorScreen';
