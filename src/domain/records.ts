import type { components, paths } from '@/services/api/schema';

export type Schemas = components['schemas'];

type JsonResponse<Operation extends { responses: { 200: { content: object } } }> =
  Operation['responses'][200]['content'] extends { 'application/json': infer Body } ? Body : never;

export type PullResponse = JsonResponse<paths['/sync']['get']>;
export type PushResponse = JsonResponse<paths['/sync']['post']>;
export type PushResult = PushResponse['results'][number];
export type RuleSet = JsonResponse<paths['/rulesets/active']['get']>;
export type User = JsonResponse<paths['/auth/verify']['post']>['user'];

/** One version of a record on the wire. `data` is null for a tombstone. */
export type Change = PullResponse['changes'][number];
export type PushChange =
  paths['/sync']['post']['requestBody']['content']['application/json']['changes'][number];
export type RecordType = Change['type'];
export type WritableRecordType = Exclude<RecordType, 'verdict'>;

type DataByType = { [Member in Change as Member['type']]: NonNullable<Member['data']> };
export type Entity<Type extends RecordType = RecordType> = DataByType[Type] & { id: string };

/** An entity with its record type, as a union discriminated by `type`. */
export type TypedEntity<Types extends RecordType = WritableRecordType> = {
  [Type in Types]: { type: Type; entity: Entity<Type> };
}[Types];

export type Profile = Entity<'profile'>;
export type AcademicYear = Entity<'year'>;
export type Subject = Entity<'subject'>;
export type Todo = Entity<'todo'>;
export type Simulation = Entity<'simulation'>;
export type StudySession = Entity<'session'>;
export type Letter = Entity<'letter'>;
export type Refusal = Entity<'refusal'>;
export type StoredVerdict = Entity<'verdict'>;

/** Every device writes the profile under this id, so that a user has exactly one. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';

export const DEFAULT_PROFILE: Profile = {
  id: PROFILE_ID,
  weeklyTargetHours: 30,
  language: null,
  nationalityStatus: null,
  failedEntranceExamCount: 0,
  entranceExamProgramme: null,
  hasAnsweredEligibilityQuestions: false,
};

export interface RecordReference {
  type: RecordType;
  id: string;
}

/** The record that owns this one. Deleting a parent deletes its descendants. */
export function getParentReference({ type, entity }: TypedEntity<RecordType>): RecordReference | null {
  if (type === 'subject') return { type: 'year', id: entity.yearId };
  if (type === 'todo') return { type: 'subject', id: entity.subjectId };
  return null;
}

/** The number of ancestors of a record of this type. */
export function getRecordDepth(type: RecordType): number {
  if (type === 'todo') return 2;
  return type === 'subject' ? 1 : 0;
}
