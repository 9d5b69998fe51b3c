import { createFunctions } from '@/functions/src/createFunctions';
import type { DesignModel } from '@/functions/src/design/designModel';
import { createHostedDesignModel } from '@/functions/src/design/hostedDesignModel';

import { KeywordDesignModel } from './keywordDesignModel';
import { LOCAL_DEPENDENCIES } from './localDependencies';

function getDesignModel(): DesignModel {
  const baseUrl = process.env.DESIGN_MODEL_BASE_URL;
  const modelName = process.env.DESIGN_MODEL_NAME;
  const apiKey = process.env.DESIGN_MODEL_API_KEY ?? '';
  return baseUrl && modelName
    ? createHostedDesignModel({ baseUrl, modelName, apiKey })
    : new KeywordDesignModel();
}

module.exports = createFunctions({ ...LOCAL_DEPENDENCIES, getDesignModel });
