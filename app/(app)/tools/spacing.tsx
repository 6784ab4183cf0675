export { SpacingScreen as default } from '@/features/spacing/SpacingScreen';
