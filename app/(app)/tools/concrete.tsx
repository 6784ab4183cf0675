export { ConcreteScreen as default } from '@/features/concrete/ConcreteScreen';
