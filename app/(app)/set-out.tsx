export { SetOutScreen as default } from '@/features/set-out/SetOutScreen';
