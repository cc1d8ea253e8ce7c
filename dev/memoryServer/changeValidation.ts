import { z } from 'zod';

import { PROFILE_ID, type Change } from '@/domain/records';

import openApi from '../../server/openapi.json';

const definitions = JSON.parse(
  JSON.stringify(openApi.components.schemas).replaceAll('#/components/schemas/', '#/$defs/'),
);
const changeSchema = z.fromJSONSchema({
  ...definitions.PullResponse.properties.changes.items,
  $defs: definitions,
});

/** Applies the published JSON schema, then the rules across fields that it cannot express. */
export function isValidChange(change: Change): boolean {
  if (!changeSchema.safeParse(change).success) return false;
  if (change.type === 'profile') return change.id === PROFILE_ID;
  if (change.type === 'year' && change.data) return change.data.creditsEarned <= change.data.creditsEnrolled;
  return true;
}
