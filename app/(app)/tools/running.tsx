export { RunningScreen as default } from '@/features/running/RunningScreen';
