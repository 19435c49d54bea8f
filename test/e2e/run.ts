/** Runs Playwright with the given arguments, or without any, the whole suite in parts. */
import { execa } from 'execa';

/** The Firestore emulator gets slower with every test, so each part starts a backend of its own. */
const SUITE_PARTS = [
  ['--grep=@large', '--workers=1'],
  ['--grep-invert=@large', '--shard=1/2'],
  ['--grep-invert=@large', '--shard=2/2'],
];

const requestedArgs = process.argv.slice(2);
const runPlaywright = execa({ preferLocal: true, stdio: 'inherit', reject: false });

for (const args of requestedArgs.length > 0 ? [requestedArgs] : SUITE_PARTS) {
  const { failed } = await runPlaywright`playwright test ${args}`;
  if (failed) process.exit(1);
}
