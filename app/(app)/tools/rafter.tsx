export { RafterScreen as default } from '@/features/rafter/RafterScreen';
