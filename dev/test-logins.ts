export const TEST_PASSWORD = 'storypole';

export const TEST_LOGINS = [
  { email: 'free@storypole.test', tier: 'free' },
  { email: 'trial@storypole.test', tier: 'trial' },
  { email: 'pro@storypole.test', tier: 'pro' },
] as const;
