// Expo transpiles only this file, so its import of another TypeScript file needs a loader.
import 'tsx/cjs';

import { createAppConfig } from '../app.config';

export default createAppConfig('../assets');
