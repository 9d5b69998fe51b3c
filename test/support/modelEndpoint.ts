import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { createHostedDesignModel } from '@/functions/src/design/hostedDesignModel';

const BASE_URL = 'https://model.invalid/v1';
export const MODEL_URL = `${BASE_URL}/chat/completions`;
export const hostedModel = createHostedDesignModel({
  baseUrl: BASE_URL,
  modelName: 'test-model',
  apiKey: 'test-key',
});

export function buildCompletion(message: object, finishReason = 'stop') {
  return HttpResponse.json({
    choices: [{ message: { role: 'assistant', ...message }, finish_reason: finishReason }],
  });
}

/** Answers the requests of `hostedModel` with msw, and records their bodies. */
export function mockModelEndpoint() {
  const requests: any[] = [];
  const outputs: unknown[] = [];
  const server = setupServer(
    http.post(MODEL_URL, async ({ request }) => {
      requests.push(await request.json());
      return buildCompletion({ content: JSON.stringify(outputs.shift()) });
    })
  );

  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  afterAll(() => server.close());
  afterEach(() => {
    server.resetHandlers();
    requests.length = 0;
    outputs.length = 0;
  });
  return {
    server,
    requests,
    respondWith: (...newOutputs: unknown[]) => outputs.push(...newOutputs),
  };
}
