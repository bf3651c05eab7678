import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** backend/models, from both backend/src and backend/dist. */
const MODELS_DIRECTORY = fileURLToPath(new URL('../../../../models', import.meta.url));

/** Where Debian's and Ubuntu's pocketsphinx-en-us package installs the stock model. */
const STOCK_MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';

export const MODEL_PATHS = {
  telephoneNetwork: join(MODELS_DIRECTORY, 'telephone-network.onnx'),
  telephoneTransitions: join(MODELS_DIRECTORY, 'telephone-transitions.bin'),
  languageModel: join(MODELS_DIRECTORY, 'scheduling.lm.bin'),
  dictionary: join(MODELS_DIRECTORY, 'scheduling.dict'),
  stockAcousticModel: join(STOCK_MODEL_DIRECTORY, 'en-us'),
  stockLanguageModel: join(STOCK_MODEL_DIRECTORY, 'en-us.lm.bin'),
  stockDictionary: join(STOCK_MODEL_DIRECTORY, 'cmudict-en-us.dict'),
};
