import { execa } from 'execa';

/** Runs the publish-project command against the emulators, signed in as `member`. */
export function runPublishProject(
  member: { email: string; password: string },
  { name, version, preview }: { name: string; version: string; preview: string },
) {
  const options = { preferLocal: true, env: { PANELHAND_PASSWORD: member.password } };
  return execa(options)`tsx dev/cli/publishProject.ts --user ${member.email}
    --name ${name} --version ${version} --preview ${preview}`;
}
