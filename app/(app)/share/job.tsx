export { ShareJobScreen as default } from '@/features/sharing/ShareJobScreen';
