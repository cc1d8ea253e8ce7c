import type * as french from '../../fr/recovery/letters';

export const letters: typeof french.letters = {
  title: 'My letters',
  drafts: 'Your drafts',
  newLetter: 'New letter',
  intro:
    'Answer a few questions: Jalon writes your letter in French, with your path. You have the last word.',
  kinds: {
    derogation: { title: 'Request for a dérogation', hint: 'To enrol without being eligible' },
    internal_appeal: { title: 'Internal appeal', hint: 'Against a refusal to enrol' },
    formal_notice: { title: 'Formal notice', hint: 'If your appeal goes unanswered' },
    programme_change: { title: 'Lighten or reorient', hint: 'To adapt your year' },
  },
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  autosave: 'Saved as you type',
  showLetter: 'See my letter',
  previous: 'Previous',
  steps: {
    sender: 'Who is writing?',
    request: 'Your request',
    circumstances: 'What happened?',
    plan: 'What now?',
    annexes: 'What do you attach?',
  },
  fields: {
    senderName: { label: 'First and last name', hint: 'As on your identity card.' },
    senderAddress: { label: 'Address', hint: 'Street and number, then postcode and town.' },
    senderContact: { label: 'E-mail or phone', hint: 'To receive the answer.' },
    studentNumber: { label: 'Student number', hint: 'Optional.' },
    place: { label: 'Town where you write', hint: 'Optional. It comes before the date.' },
    institution: { label: 'Institution', hint: 'Its full name.' },
    addressee: {
      label: 'Addressee and address',
      hint: 'As stated on the decision or in the study regulations.',
    },
    programme: { label: 'Programme', hint: 'The one that your letter is about.' },
    newProgramme: { label: 'New programme', hint: 'The one that you want to join.' },
    argument: {
      label: 'Why is the decision wrong?',
      hint: 'In French. For example a year counted by mistake, or credits left out.',
    },
    changes: {
      label: 'What has changed?',
      hint: 'What is settled, or the help that you found. Write sentences in French, in the first person.',
    },
    plan: {
      label: 'What is your plan?',
      hint: 'In French: your reasons, your method, the units that you want to keep or drop.',
    },
    annexes: {
      label: 'Other attachments',
      hint: 'One a line, in French, such as the decision or your transcripts. Jalon numbers them.',
    },
  },
  agreement: {
    label: 'Grammatical gender in the letter',
    feminine: 'Feminine',
    masculine: 'Masculine',
    neutral: 'Neutral wording',
  },
  academicYear: 'Academic year',
  letterDate: 'Date of the letter',
  decisionDate: 'Date of the refusal',
  appealSentDate: 'Date of your internal appeal',
  prematureNotice:
    'Too early: this letter must be dated and sent at least {{responseDays}} days after your appeal.',
  weeklyHours: {
    label: 'Study hours a week',
    hint: 'Optional. Promise only what you will keep to.',
    error: 'Enter a number of hours from 1 to {{max}}.',
  },
  contest: {
    title: 'I contest being not eligible',
    hint: 'If you think that the count is wrong. Without this statement, the Government Commissioner gives no opinion.',
    supported: 'By your path, you are eligible: the letter quotes that count and its articles.',
    unsupported:
      'Jalon’s count does not find you eligible for this year and programme, so the letter does not quote it. Explain the error yourself.',
  },
  unanswered: { title: 'I have received no answer', hint: 'Check your post and your student mailbox.' },
  changeKind: {
    label: 'What you want to do',
    reorient: { title: 'Reorient', hint: 'In block 1, to another programme' },
    lighten_term: { title: 'Lighten the second term', hint: 'In block 1, with the jury' },
    lighten_grounds: { title: 'Lighten on proven grounds', hint: 'Exceptionally, with evidence' },
  },
  truthNotice:
    'Write only what is true and what you can prove: a false statement is fraud, and bars you from every institution of the Fédération for several years.',
  groundsLabel: 'What weighed on your studies',
  grounds: {
    illness: { title: 'Health', annex: 'For example: certificat médical.' },
    bereavement: { title: 'Bereavement', annex: 'For example: acte de décès.' },
    work: { title: 'Work', annex: 'For example: contrat et fiches de paie.' },
    social: { title: 'Social difficulties', annex: 'For example: attestation du service social.' },
    other: { title: 'Other', annex: 'The French name of the document that you attach.' },
  },
  circumstance: {
    start: 'Start',
    end: 'End (optional)',
    periodPlaceholder: 'Month and year',
    details: 'The facts',
    detailsHint: 'In French, in the first person. One or two sentences are enough.',
    effect: 'The effect on your studies',
    effectHint: 'In French, for example: « Je n’ai pas pu présenter la session de janvier. »',
    annex: 'Your evidence',
    errors: {
      unreadable: 'Enter the month and the year, such as “March 2026”.',
      end_before_start: 'The end comes before the start.',
    },
  },
  annexList: 'Your annexes',
  sendingNotice:
    'Jalon sends nothing for you. Sign your letter, attach these documents and keep dated proof of sending.',
  editedNotice: 'You have edited the text by hand. Your answers will not replace it unless you agree.',
  placeholders: 'Still to fill in: {{placeholders}}.',
  tooLong: 'Your letter may run over two pages. A shorter one will be read more closely.',
  body: 'Text of the letter',
  actions: {
    exportPdf: 'Export as PDF',
    editText: 'Edit the text',
    editAnswers: 'My answers',
    copy: 'Copy',
    share: 'Share',
    rewrite: 'Rewrite',
  },
  copied: 'Letter copied.',
  rewrite: {
    title: 'Replace your text?',
    message: 'The letter will be rewritten from your answers and your path. Your own edits will be lost.',
    confirm: 'Rewrite the letter',
    cancel: 'Keep my text',
  },
  remove: {
    action: 'Delete the letter',
    title: 'Delete this letter?',
    message: 'It will disappear from all your devices.',
  },
};
