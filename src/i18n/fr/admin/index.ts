import { fields } from './fields';
import { screens } from './screens';
import { sections } from './sections';

export const admin = { ...screens, ...sections, ...fields };
