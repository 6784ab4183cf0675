export { MaterialsScreen as default } from '@/features/materials/MaterialsScreen';
