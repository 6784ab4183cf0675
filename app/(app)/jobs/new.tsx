export { NewJobScreen as default } from '@/features/jobs/JobEditorScreen';
