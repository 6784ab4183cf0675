export { CheckEmailScreen as default } from '@/features/auth/CheckEmailScreen';
