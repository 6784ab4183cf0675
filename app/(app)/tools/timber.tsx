export { TimberScreen as default } from '@/features/timber/TimberScreen';
