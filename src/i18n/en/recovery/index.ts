import { letters } from './letters';
import { aid, exemptions, matches } from './matches';
import { contacts, exportFailed, missing, plan } from './plan';
import { document, record } from './record';
import { refusals } from './refusals';

export const recovery = {
  aid,
  contacts,
  document,
  exemptions,
  exportFailed,
  letters,
  matches,
  missing,
  plan,
  record,
  refusals,
};
