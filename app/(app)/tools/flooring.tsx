export { FlooringScreen as default } from '@/features/flooring/FlooringScreen';
