import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { deployServer } from './deployServer';

const CONFIG = {
  projectId: 'demo-maker',
  apiKey: 'test-api-key',
  appId: '1:4711:web:ab12',
  region: 'europe-west1',
};

const INVALID_SECRETS = [
  ['is not JSON', 'smtp://user:hunter2@mail.example.com', /is not valid JSON\.$/],
  ['has a misspelled key', '{"stmp":{}}', /stmp/],
  ['has no From address', '{"smtp":{"url":"smtps://mail.example.com"}}', /smtp\.from/],
];

function createProject({ secretText = '{}', checkGateway = async () => {} } = {}) {
  return { readSecret: async () => secretText, deploy: mock.fn(), checkGateway };
}

test("a deployment returns the gateway's own host", async () => {
  assert.equal(await deployServer(CONFIG, createProject()), 'gateway-4711.europe-west1.run.app');
});

for (const [description, secretText, message] of INVALID_SECRETS) {
  test(`nothing is deployed if the senders secret ${description}`, async () => {
    const project = createProject({ secretText });
    await assert.rejects(deployServer(CONFIG, project), { message });
    assert.equal(project.deploy.mock.callCount(), 0);
  });
}

test('a deployment fails if the gateway does not answer', async () => {
  const project = createProject({ checkGateway: () => Promise.reject(new Error('status 403')) });
  await assert.rejects(deployServer(CONFIG, project), /does not answer .*status 403/);
});
