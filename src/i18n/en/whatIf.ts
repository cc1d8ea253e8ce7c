import type { whatIf as french } from '../fr/whatIf';

export const whatIf: typeof french = {
  title: 'What if?',
  transition: 'Today: {{current}}. With these grades: {{projected}}.',
  prompt: 'Enter your final grades, resits included.',
  gained: '+{{credits}} compared with today',
  unchanged: 'No extra credits for this milestone',
  grade: 'Grade: {{name}}',
  gradeInvalid: 'Enter a grade from 0 to {{maxGrade}}, such as 9.5.',
  clear: 'Clear the grades',
  cleared: 'Grades cleared',
  replaced: 'Grades replaced',
  unlisted: {
    block_1: 'Other block 1 subjects',
    bridging: 'Other bridging subjects',
    after_block_1: 'Other subjects',
    hint_one: '{{count}} credit not listed',
    hint_other: '{{count}} credits not listed',
  },
  incomplete: {
    title: 'Complete your path first',
    message: 'A simulation starts from today’s verdict.',
    action: 'Open my path',
  },
  nothingOpen: {
    title: 'No exams left to simulate',
    message:
      'According to your path, all your results are final. If you still have exams, say so in your current year.',
  },
  minimum: {
    title: 'The minimum to pass',
    open: 'Minimum to pass',
    found: 'to pass, at the least, to be eligible in {{year}}',
    unlisted: 'At least {{credits}}',
    caution: 'This is the bare minimum, and other combinations may work too. Keep a margin.',
    apply: 'Simulate this minimum',
    eligible: 'You are already eligible in {{year}}, whatever your next results.',
    unreachable:
      'Even if you passed everything that is left, you would not be eligible in {{year}}. There are other ways forward.',
    showPlan: 'Show my plan',
  },
  simulations: {
    title: 'Your simulations',
    save: 'Save the simulation',
    name: 'Name of the simulation',
    defaultName: 'Simulation of {{date}}',
    replaceHint: 'Keep this name to update it, or change it to create another.',
    hint: 'A simulation never changes your real path.',
    nameMissing: 'Give this simulation a name.',
    nameTooLong: 'A name has at most {{max}} characters.',
    saved: 'Simulation saved',
    closed: 'results now final',
    delete: 'Delete {{name}}',
    deleted: 'Simulation deleted',
  },
  scenarios: {
    title: 'Your options',
    open: 'My options',
    compare: 'Compare my options',
    intro: 'Your verdict for {{year}} and the minimum to pass, depending on your choice.',
    deadline:
      'Ask for a mid-year change by {{date}}; your faculty may close earlier. It counts only once your institution has recorded it.',
    toPass_one: 'credit by end of\n{{year}}',
    toPass_other: 'credits by end of\n{{year}}',
    condition: {
      stay: 'as it stands',
      regardless: 'even so',
      lighten: 'if granted',
      reorient: 'if accepted',
    },
    toConfirm: 'To confirm',
    juryDecides: 'your jury decides',
    unreachable: 'out of reach',
    nextMilestone: 'Then: {{milestone}}, end of {{year}}',
    name: { stay: 'Stay', lighten: 'Lighten', reorient: 'Reorient' },
    lighten: {
      credits: 'Credits once lightened',
      dropped: 'You drop: {{names}}',
      condition:
        'You can drop only second-term subjects, and your lightened programme is agreed with your jury.',
      note: 'Under {{count}} credits, your family allowance can end.',
      allowanceTitle: 'Mind your family allowance',
      allowance:
        'Under {{count}} credits, your family allowance can end. Ask your allowance fund before you decide.',
      closedTitle: 'Lightening your year',
      closed: {
        not_first_year:
          'Lightening mid-year is for block 1 students. Your institution can grant an exception on serious, documented social or medical grounds.',
        deadline_passed:
          'The deadline has passed. Your institution can grant an exception on serious, documented social or medical grounds.',
        results_final:
          'You have no exams left. A reduced load is requested at your next enrolment, on proven grounds.',
        already_lightened: 'Your year is already lightened, or has nothing left to drop.',
      },
    },
    reorient: {
      timing: 'When?',
      thisYear: 'This year',
      nextYear: 'In {{year}}',
      recognised: 'Credits recognised',
      thisYearNote:
        'To block 1 of another programme of {{count}} credits. Its jury must accept your reorientation, and decides which credits are recognised.',
      nextYearNote:
        'To another programme of {{count}} credits, if your enrolment is accepted. Its jury decides which credits are recognised.',
    },
  },
};
