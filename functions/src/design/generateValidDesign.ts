import { getServerTimeoutSeconds } from '@/domain/api/deployment';
import { type Definition, EMPTY_DEFINITION } from '@/domain/definition/schema';
import { AppError } from '@/domain/errors';

import { logFailure } from '../core/logging';
import type { DesignModel, DesignRequest } from './designModel';
import { convertToModelDesign } from './modelInput';
import { type Design, parseModelOutput } from './modelOutput';

const MAX_ATTEMPT_COUNT = 2;
/** Covers both attempts, and leaves the function time to commit. */
const MODEL_TIMEOUT_MS = (getServerTimeoutSeconds('designProject') - 15) * 1000;

interface DesignInput {
  message: string;
  currentDefinition: Definition | null;
  currencyCode: string;
}

/** Asks the model for a design, and once more with the validation errors if that is invalid. */
export async function generateValidDesign(
  model: DesignModel,
  { message, currentDefinition, currencyCode }: DesignInput,
  abortSignal: AbortSignal = AbortSignal.timeout(MODEL_TIMEOUT_MS)
): Promise<Design> {
  const currentDesign = currentDefinition && convertToModelDesign(currentDefinition);
  let rejectedAttempt: DesignRequest['rejectedAttempt'] = null;

  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const output: unknown = await model
      .generateDesign({ message, currentDesign, rejectedAttempt }, abortSignal)
      .catch((error: unknown) => {
        logFailure('generateDesign', error);
        throw new AppError('design-failed', 'the model request failed');
      });
    const { design, errors } = parseModelOutput(
      output,
      currentDefinition ?? EMPTY_DEFINITION,
      currencyCode
    );
    if (design) return design;
    rejectedAttempt = { output, errors };
  }
  throw new AppError(
    'design-failed',
    `the model output was invalid in ${MAX_ATTEMPT_COUNT} attempts`
  );
}
