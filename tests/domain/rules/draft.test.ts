import { listChangedFields, listDifferences } from '@/domain/rules/differences';
import { createDraft, mergeEntry, rebaseDraft, revertEntry } from '@/domain/rules/draft';
import { setEntry, toContent } from '@/domain/rules/sections';

import { FIRST_RULE_SET } from '../../../dev/memoryServer/state';
import { BLOCK_ONE_CODE, editBlockOneMilestone, findBlockOneMilestone } from '../../fixtures/rules';

const BASE = toContent(FIRST_RULE_SET);
const BLOCK_ONE = { section: 'milestones', entryKey: BLOCK_ONE_CODE };
const WITHOUT_BLOCK_ONE = setEntry(BASE, BLOCK_ONE, undefined);

function editBlockOne(fields) {
  return { ...BASE, milestones: editBlockOneMilestone(fields) };
}

function rebaseContent(content, published) {
  return rebaseDraft(createDraft(BASE, content), { ...published, version: 2 });
}

describe('listDifferences', () => {
  test('ignores the version and the order of keys', () => {
    const sources = BASE.sources.map((source) => Object.fromEntries(Object.entries(source).reverse()));
    expect(listDifferences(BASE, { ...BASE, version: 7, sources })).toEqual([]);
  });

  test('names the changed fields of an entry', () => {
    const [difference] = listDifferences(BASE, editBlockOne({ minCumulativeCredits: 45 }));
    expect(difference).toMatchObject({ ...BLOCK_ONE, kind: 'changed' });
    expect(listChangedFields(difference).map(({ name }) => name)).toEqual(['minCumulativeCredits']);
  });

  test('tells additions from deletions', () => {
    expect(listDifferences(BASE, WITHOUT_BLOCK_ONE)).toMatchObject([{ ...BLOCK_ONE, kind: 'deleted' }]);
    expect(listDifferences(WITHOUT_BLOCK_ONE, BASE)).toMatchObject([{ ...BLOCK_ONE, kind: 'added' }]);
  });

  test('covers the sections that are not lists', () => {
    const content = {
      ...BASE,
      academicYear: '2027-2028',
      internalAppeal: { ...BASE.internalAppeal, responseDays: 1 },
    };
    expect(listDifferences(BASE, content).map(({ section }) => section)).toEqual([
      'internalAppeal',
      'academicYear',
    ]);
  });
});

describe('rebaseDraft', () => {
  test('keeps the changes of another version that has the same number', () => {
    const draft = createDraft(BASE, editBlockOne({ minCumulativeCredits: 45 }));
    const { content } = rebaseDraft(draft, editBlockOne({ afterEnrolments: 3 }));
    expect(findBlockOneMilestone(content)).toMatchObject({ afterEnrolments: 3, minCumulativeCredits: 45 });
  });

  test('keeps the changes that both sides made to different fields', () => {
    const draft = rebaseContent(
      editBlockOne({ minCumulativeCredits: 45 }),
      editBlockOne({ afterEnrolments: 3 }),
    );
    expect(findBlockOneMilestone(draft.content)).toMatchObject({
      minCumulativeCredits: 45,
      afterEnrolments: 3,
    });
    expect(draft).toMatchObject({ isRebased: true, conflicts: [], base: { version: 2 } });
  });

  test('keeps the drafted value of a field that both sides changed, as a conflict', () => {
    const draft = rebaseContent(
      editBlockOne({ minCumulativeCredits: 45 }),
      editBlockOne({ minCumulativeCredits: 50 }),
    );
    expect(findBlockOneMilestone(draft.content).minCumulativeCredits).toBe(45);
    expect(draft.conflicts).toEqual([BLOCK_ONE]);
  });

  test('keeps an edited entry that the new version deleted, as a conflict', () => {
    const draft = rebaseContent(editBlockOne({ minCumulativeCredits: 45 }), WITHOUT_BLOCK_ONE);
    expect(findBlockOneMilestone(draft.content).minCumulativeCredits).toBe(45);
    expect(draft.conflicts).toEqual([BLOCK_ONE]);
  });

  test('keeps the deletion of an entry that the new version edited, as a conflict', () => {
    const draft = rebaseContent(WITHOUT_BLOCK_ONE, editBlockOne({ afterEnrolments: 3 }));
    expect(findBlockOneMilestone(draft.content)).toBeUndefined();
    expect(draft.conflicts).toEqual([BLOCK_ONE]);
  });

  test('empties a draft that the new version already contains', () => {
    const content = editBlockOne({ minCumulativeCredits: 45 });
    expect(rebaseContent(content, content)).toEqual(createDraft({ ...content, version: 2 }));
  });
});

test('mergeEntry keeps a field that was published while the form was open', () => {
  expect(mergeEntry({ day: 1, month: 2 }, { day: 5, month: 2 }, { day: 1, month: 3 })).toEqual({
    day: 5,
    month: 3,
  });
});

test('revertEntry restores a deleted entry at its index', () => {
  expect(revertEntry(createDraft(BASE, WITHOUT_BLOCK_ONE), BLOCK_ONE)).toEqual(BASE);
});
