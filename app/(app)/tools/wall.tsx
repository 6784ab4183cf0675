export { WallScreen as default } from '@/features/wall/WallScreen';
