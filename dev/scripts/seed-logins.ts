import axios from 'axios';

import { createApiClient } from '@/lib/api/api-client';
import { hasErrorCode } from '@/lib/api/api-failure';

import type { DevPorts } from '../ports';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';

/** Creates the test logins that are missing, and prints them all. */
export async function seedTestLogins(ports: DevPorts): Promise<void> {
  const baseUrl = `http://localhost:${ports.api}`;
  for (const { email, tier } of TEST_LOGINS) {
    const session = await createApiClient({ baseUrl }).signUp({ email, password: TEST_PASSWORD });
    if (session.ok) {
      const headers = { Authorization: `Bearer ${session.value.token}` };
      await axios.put(`${baseUrl}/dev/entitlement`, { tier }, { headers });
    } else if (!hasErrorCode(session.error, 'email_taken')) {
      throw new Error(`Signing up ${email} failed: ${session.error.message}`);
    }
  }
  const emails = TEST_LOGINS.map(({ email }) => email).join(', ');
  console.log(`\nTest logins: ${emails}\nPassword: ${TEST_PASSWORD}`);
}
