/** Creates the sample data unless the emulators already hold it, and prints the logins. */
import { ignoreMissingAccount } from '@/functions/src/auth/accounts';

import { PREVIEW_URL } from '../addresses';
import { createEmulatorContext } from '../emulatorAdmin';
import { DEV_PASSWORD } from './accounts';
import { createSampleData, SAMPLE_EMAILS } from './sampleData';

async function seedEmulators(): Promise<void> {
  const context = createEmulatorContext();
  if (!(await ignoreMissingAccount(context.auth.getUserByEmail(SAMPLE_EMAILS.owner)))) {
    await createSampleData(context);
  }

  console.log(`\nStepwell is ready. Preview: ${PREVIEW_URL}\n`);
  for (const [role, email] of Object.entries(SAMPLE_EMAILS)) {
    console.log(`  ${role.padEnd(8)}${email.padEnd(20)}${DEV_PASSWORD}`);
  }
}

void seedEmulators();
