/** Runs the command in the arguments against empty emulators, the fake model and the mail server. */
import concurrently from 'concurrently';
import { quote } from 'shell-quote';

import { PROJECT_ID } from './addresses';

const command = quote(process.argv.slice(2));
const emulatorCommand = quote([
  'firebase',
  'emulators:exec',
  '--config',
  'firebase.test.json',
  '--project',
  PROJECT_ID,
  '--log-verbosity',
  'SILENT',
  command,
]);
const env = { METADATA_SERVER_DETECTION: 'none' };

const { result } = concurrently(
  [
    { name: 'main', command: emulatorCommand, env },
    { name: 'mail', command: 'tsx dev/mailServer.ts' },
  ],
  {
    raw: true,
    hide: ['mail'],
    killOthersOn: ['success', 'failure'],
    successCondition: 'command-main',
  }
);
result.catch(() => (process.exitCode = 1));
