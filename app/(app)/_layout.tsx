export { AccountLayout as default } from '@/features/shell/AccountLayout';

export const unstable_settings = { anchor: '(tabs)' };
