import type { common as french } from '../fr/common';

export const common: typeof french = {
  actions: {
    add: 'Add',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    retry: 'Try again',
    save: 'Save',
    skip: 'Skip',
    undo: 'Undo',
  },
  tabs: { Home: 'Home', Courses: 'Courses', Study: 'Study', Statistics: 'Stats', Library: 'Library' },
  credits_one: '{{count}} credit',
  credits_other: '{{count}} credits',
  loading: 'Loading',
  stepper: { decrease: 'Decrease: {{label}}', increase: 'Increase: {{label}}' },
  dateField: {
    placeholder: 'DD/MM/YYYY',
    openCalendar: 'Pick from the calendar: {{label}}',
    invalid: 'This date does not exist or cannot be read. Write it like 22/01/2027.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'They have not been saved yet.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  errors: {
    save: 'Saving failed. Check the free space on your phone, then try again.',
    action: 'That did not work. Try again.',
    link: 'This link could not be opened.',
    screenTitle: 'This screen could not open',
    screenMessage: 'What you saved is still here.',
  },
};
