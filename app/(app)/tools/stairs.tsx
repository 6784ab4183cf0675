export { StairsScreen as default } from '@/features/stairs/StairsScreen';
