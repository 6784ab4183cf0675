export { TriangleScreen as default } from '@/features/triangle/TriangleScreen';
