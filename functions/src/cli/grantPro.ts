import { Command, InvalidArgumentError } from 'commander';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { grantPro } from '../billing/grantPro';
import { connectToProject } from './connectToProject';
import { runCommand } from './runCommand';

const MAXIMUM_DAY_COUNT = 3650;

interface GrantOptions {
  project: string;
  email: string;
  days: number;
}

function parseDayCount(text: string): number {
  const dayCount = Number(text);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAXIMUM_DAY_COUNT) {
    throw new InvalidArgumentError(`Expected an integer from 1 to ${MAXIMUM_DAY_COUNT}.`);
  }
  return dayCount;
}

async function grantProByEmail({ project, email, days }: GrantOptions): Promise<void> {
  const app = connectToProject(project);
  const { uid } = await getAuth(app).getUserByEmail(email);
  const expiresAt = await grantPro({ firestore: getFirestore(app), clock: Date.now }, uid, days);
  console.log(`${email} is PRO until ${new Date(expiresAt).toISOString()}.`);
}

await runCommand(
  new Command('grant-pro')
    .description('Makes an account PRO. A later expiry that the account already has is kept.')
    .requiredOption('--project <id>', 'the Firebase project')
    .requiredOption('--email <address>', 'the email address of the account')
    .requiredOption('--days <count>', 'the number of days from now', parseDayCount)
    .action(grantProByEmail),
);
