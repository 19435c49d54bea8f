import assert from 'node:assert/strict';
import { test } from 'node:test';

import { authenticateMember } from '../../functions/src/api/authenticate';
import { createTestBackend } from './support/testBackend';

const UNAUTHENTICATED = { code: 'unauthenticated' };

async function signInMember() {
  const { context, addMember } = createTestBackend();
  const { id } = await addMember('Owner');
  return { context, token: { uid: id, member: true, auth_time: Math.floor(Date.now() / 1000) } };
}

test("a member's token is accepted", async () => {
  const { context, token } = await signInMember();
  assert.equal((await authenticateMember(context, token)).userId, token.uid);
});

test('a token without the member claim is refused', async () => {
  const { context, token } = await signInMember();
  await assert.rejects(
    authenticateMember(context, { ...token, member: undefined }),
    UNAUTHENTICATED,
  );
});

test('the token of a disabled account is refused', async () => {
  const { context, token } = await signInMember();
  await context.auth.updateUser(token.uid, { disabled: true });
  await assert.rejects(authenticateMember(context, token), UNAUTHENTICATED);
});

test('the token of a deleted account is refused', async () => {
  const { context, token } = await signInMember();
  await context.auth.deleteUser(token.uid);
  await assert.rejects(authenticateMember(context, token), UNAUTHENTICATED);
});

test('a token from before a revocation is refused', async () => {
  const { context, token } = await signInMember();
  await context.auth.revokeRefreshTokens(token.uid);
  const earlierToken = { ...token, auth_time: token.auth_time - 60 };
  await assert.rejects(authenticateMember(context, earlierToken), UNAUTHENTICATED);
});
