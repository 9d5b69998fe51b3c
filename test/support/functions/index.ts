import { LOCAL_DEPENDENCIES } from '@/dev/functions/localDependencies';
import { createFunctions } from '@/functions/src/createFunctions';

import { fakeDesignModel } from '../fakeDesignModel';

module.exports = createFunctions({ ...LOCAL_DEPENDENCIES, getDesignModel: () => fakeDesignModel });
