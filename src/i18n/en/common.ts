export const app = { name: 'Third Card', tagline: 'Baccarat trainer and strategy simulator' } as const;

export const tabs = {
  learn: 'Learn',
  shoe: 'Shoe',
  strategies: 'Strategies',
  reports: 'Reports',
  settings: 'Settings',
} as const;

export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  next: 'Next',
  save: 'Save',
  new: 'New',
  delete: 'Delete',
  deleteItem: 'Delete {{name}}',
  retry: 'Try again',
  loading: 'Loading',
  name: 'Name',
  yes: 'Yes',
  no: 'No',
  noLimit: 'No limit',
  position: '{{position, number}} of {{total, number}}',
  increase: 'Increase: {{label}}',
  decrease: 'Decrease: {{label}}',
  clearSelection: 'Clear selection',
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
} as const;

export const dates = {
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  dayPattern: 'd MMM',
  dayAndYearPattern: 'd MMM yyyy',
  dateAndTime: '{{date}} at {{time}}',
} as const;

export const deletion = {
  titles: {
    strategies: 'Delete “{{name}}”?',
    runs: 'Delete the report on “{{name}}”?',
    shoes: 'Delete “{{name}}”?',
  },
  messages: {
    strategies: 'This cannot be undone. Its reports are kept.',
    runs: 'This cannot be undone. Your strategies are kept.',
    shoes: 'This cannot be undone. Reports that used this shoe are kept.',
  },
  done: 'Deleted',
} as const;

export const errors = {
  storage: 'That could not be saved. Free some space on your device and try again.',
  unexpected: 'Something went wrong. Please try again.',
  loadFailedTitle: 'Your data could not be loaded',
  loadFailedMessage: 'Nothing has been changed or deleted.',
  unreadable_one: 'One saved item is damaged or needs a newer version of the app. It has been kept.',
  unreadable_other:
    '{{count}} saved items are damaged or need a newer version of the app. They have been kept.',
  crashTitle: 'This screen could not be shown',
  crashMessage: 'Everything you saved is still on your device.',
  crashAction: 'Back to the start',
} as const;

export const inputErrors = {
  required: 'This cannot be empty.',
  not_a_number: 'Enter a number such as 5 or 2.5.',
  not_whole: 'Enter a whole number, without a decimal point.',
  negative: 'This cannot be negative.',
  bad_grouping: 'Group digits in threes, as in 1,000, or not at all.',
  too_many_decimals: 'Use at most two decimals.',
  tie_in_pattern: 'A pattern has only Player and Banker, no ties.',
  name_taken: 'Another strategy has this name.',
  duplicate_trigger: 'Another trigger has the same winners.',
  missing_step: 'This goes to a step that does not exist.',
  passphrase_mismatch: 'The two passphrases are different.',
  unexpected_character: '“{{character}}” at position {{position, number}} cannot be read.',
  too_small: 'Must be at least {{limit, number}}.',
  too_large: 'Must be at most {{limit, number}}.',
  too_short: 'Use at least {{limit, number}} characters.',
  too_long: 'Use at most {{limit, number}} characters.',
  too_few_entries: 'Enter at least {{limit, number}}.',
  too_many_entries: 'Use at most {{limit, number}} entries.',
  too_many_results: 'Too many results: this shoe has room for {{limit, number}} more.',
  unit_above_bankroll: 'Cannot be more than the bankroll ({{limit, number}}).',
  stop_loss_not_below_bankroll: 'Must be less than the bankroll ({{limit, number}}).',
  session_above_shoe_count: 'Cannot be more than the number of shoes ({{limit, number}}).',
} as const;
