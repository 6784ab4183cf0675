export { JobScreen as default } from '@/features/jobs/detail/JobScreen';
