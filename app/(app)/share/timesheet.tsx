export { ShareTimesheetScreen as default } from '@/features/sharing/ShareTimesheetScreen';
