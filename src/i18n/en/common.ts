// The app's frame: tabs, editors, lists and failures.
export const common = {
  app: {
    name: 'Cheese Make Tracker',
    elsewhere: {
      title: 'The app is open elsewhere',
      message: 'It is running in another tab or window. Close that one, and this one takes over.',
    },
    newer: {
      title: 'These records come from a newer version',
      message: 'Update the app to open them. Nothing has been changed or deleted.',
    },
    failed: {
      title: 'Your records could not be opened',
      message: 'Nothing has been deleted. Check that the device has free space, then try again.',
    },
    lost: {
      title: 'This browser has lost your records',
      message:
        'It held records for this app, and has since cleared or lost them. A backup can bring them back.',
      proceed: 'Go to Backup',
    },
    crashed: {
      title: 'This screen could not be shown',
      message: 'Your records are unchanged, and More › Backup can still export them.',
    },
    notFound: { title: 'There is no such page', message: 'The link may be old or mistyped.' },
  },
  damage: {
    title: 'Your records are damaged',
    message:
      'The file that holds them cannot be read in full. Nothing has been deleted. Start again to restore a backup.',
    failure: 'The file that holds your records is damaged.',
    exportFirst: 'First try to export a backup: the damage may have missed your records.',
    exported:
      'This export holds damaged records. Import will name them, and refuse the file until they are mended in a text editor.',
    still: 'The file is still damaged.',
    save: 'Save the damaged file',
    startAgain: 'Start again',
    startWhy:
      'This sets the damaged file aside and opens an empty workspace. Under Backup, you can still save or delete that file.',
    notNow: 'Not now',
    setAside: 'Damaged file',
    setAsideOn: 'Set aside on {{time}}. A SQLite recovery tool may still read some of it.',
    delete: 'Delete the damaged file',
    deleteQuestion: {
      title: 'Delete the damaged file?',
      message: 'Anything that is only in it goes for good.',
      proceed: 'Delete',
    },
  },
  tabs: { makes: 'Makes', wheels: 'Wheels', caves: 'Caves', tasks: 'Tasks', more: 'More' },
  common: {
    and: '{{most}} and {{last}}',
    andMore: '{{names}} and {{count, number}} more',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    deleted: 'Deleted',
    edit: 'Edit',
    ok: 'OK',
    retry: 'Try again',
    save: 'Save',
    search: 'Search',
    timeOfDay: 'Time of day',
  },
  keyboard: { next: 'Next', done: 'Done' },
  failures: {
    title: 'That did not work',
    diskFull: 'The device’s storage is full. Free some space, then try again.',
    unwritable:
      'Nothing could be written, most likely because the storage is full. Free some space, then try again.',
    gone: 'That record is no longer here.',
    unexpected: 'Something went wrong ({{detail}}). Try again.',
  },
  editor: {
    new: 'New {{kind}}',
    edit: 'Edit {{kind}}',
    saveAnother: 'Save and add another',
    checkFields: 'Not saved yet. Check the marked fields.',
    notSaved: 'Not saved. {{reason}}',
    sign: 'Plus or minus',
    choose: 'Choose one',
    showMore: 'Show more',
    nothingToChoose: 'None found.',
    discard: {
      title: 'Discard your changes?',
      message: 'What you typed here has not been saved.',
      proceed: 'Discard',
      decline: 'Keep editing',
    },
  },
  records: {
    details: 'Details',
    missing: 'This {{kind}} is no longer here',
    missingWhy: 'It was deleted, or a restore replaced it.',
    nothingHere: 'Nothing here',
    noMatches: { title: 'Nothing matches', message: 'Try a shorter search, or another filter.' },
    deleteTitle: 'Delete this {{kind}}?',
    deleteWith: 'This also deletes {{others}}.',
    deleteAlone: 'Nothing else goes with it.',
    milkStays: 'Its milk goes back to the lot that it came from.',
    loseCave_one: '1 finished wheel loses its record of this cave.',
    loseCave_other: '{{count, number}} finished wheels lose their record of this cave.',
    notDeleted: 'Not deleted',
  },
  overview: {
    title: 'At a glance',
    wheels: 'Wheels in your care',
    due: 'Tasks due or overdue',
    makes: 'Makes logged',
    lastMade: 'Last make',
    choose: {
      makes: { title: 'Choose a make', message: 'Its yield, wheels and milk appear here.' },
      wheels: { title: 'Choose a wheel', message: 'Its weighings and care appear here.' },
      caves: { title: 'Choose a cave', message: 'Its climate and wheels appear here.' },
      milk: {
        title: 'Choose a milk lot',
        message: 'What is left of it, and its makes, appear here.',
      },
    },
  },
  more: {
    milk: 'Lots, and what is left of each',
    trials: 'Set makes side by side',
    backup: 'Export or restore everything',
    about: 'About: Cheese Make Tracker {{version}}.',
    keptIn: {
      android: 'Your records are kept on this device only. Nothing is collected or sent.',
      ios: 'Your records are kept on this device, and in its own backup if you use one. Nothing is collected or sent.',
      browser:
        'Your records are kept in this browser only, and clearing its site data erases them. Nothing is collected or sent.',
    },
  },
} as const;
