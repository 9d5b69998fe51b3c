import { type DesignModel, modelOutputSchema } from './designModel';
import { buildUserPrompt, SYSTEM_PROMPT } from './prompt';

export interface ModelEndpoint {
  baseUrl: string;
  modelName: string;
  apiKey: string;
}

/** Creates a design model that calls an OpenAI-compatible endpoint with strict structured output. */
export function createHostedDesignModel({
  baseUrl,
  modelName,
  apiKey,
}: ModelEndpoint): DesignModel {
  return {
    async generateDesign(request, abortSignal) {
      // Imported on use, to keep the SDK out of the cold start of the other functions.
      const { generateText, NoObjectGeneratedError, Output } = await import('ai');
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      const provider = createOpenAICompatible({
        name: 'design',
        baseURL: baseUrl,
        apiKey,
        supportsStructuredOutputs: true,
      });
      try {
        const { output } = await generateText({
          model: provider(modelName),
          system: SYSTEM_PROMPT,
          prompt: buildUserPrompt(request),
          output: Output.object({ schema: modelOutputSchema }),
          maxRetries: 0,
          abortSignal,
        });
        return output;
      } catch (error) {
        // Output that fails the schema goes to the caller's validation, which retries it once.
        if (NoObjectGeneratedError.isInstance(error) && error.text) return error.text;
        throw error;
      }
    },
  };
}
