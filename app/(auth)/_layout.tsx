export { AuthLayout as default } from '@/features/shell/AuthLayout';

export const unstable_settings = { anchor: 'sign-in' };
