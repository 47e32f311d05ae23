export const backup = {
  title: 'Backup',
  heading: 'Keep your history safe',
  introduction: 'Your sessions and favorites are stored only on this phone.',
  sessionCount: { one: '%{count} session', other: '%{count} sessions' },
  favoriteCount: { one: '%{count} favorite', other: '%{count} favorites' },
  bothCounts: '%{sessions} and %{favorites}',
  purchasesNote: 'A backup never includes purchases. On a new phone, use Restore purchases.',
  export: {
    title: 'Save a copy',
    body: 'One file with %{entries}. It includes your notes, so keep it somewhere private.',
    emptyBody: 'There’s nothing to save yet. Finish a session or add a favorite first.',
    action: 'Export backup',
    failed: 'Couldn’t export the backup. Check that this phone has free storage, then try again.',
  },
  import: {
    title: 'Import a backup',
    body: 'You’ll see what it adds first. Nothing on this phone is replaced.',
    action: 'Choose a file',
    confirm: 'Import',
    succeeded: 'Import complete',
    added: 'Added %{entries}.',
    failed: 'Couldn’t finish the import. Nothing was lost. Free up some storage and try again.',
  },
  preview: {
    title: 'Ready to import',
    nothingNewTitle: 'Nothing to add',
    exportedOn: 'Backup from %{date}',
    newSessions: { one: '%{count} new session', other: '%{count} new sessions' },
    dateRange: '%{firstDate} – %{lastDate}',
    newFavorites: { one: '%{count} new favorite', other: '%{count} new favorites' },
    existing: 'Already on this phone and kept as is: %{entries}.',
    overLimit: {
      one: '%{count} favorite is left out because of the limit of %{limit} favorites.',
      other: '%{count} favorites are left out because of the limit of %{limit} favorites.',
    },
    purchasesUnconfirmed:
      'We couldn’t check your purchases. If you have unlimited favorites, import this file again when you’re online.',
  },
  entries: { sessionLogs: 'Session %{number}', favorites: 'Favorite %{number}' },
  rejectionTitle: 'Can’t import this file',
  rejection: '%{cause} Nothing was changed.',
  errors: {
    unreadable: 'This file couldn’t be opened. Save it to this phone, then choose it again.',
    tooLarge:
      'This file is larger than %{maxSizeMb} MB, the limit for a backup. Choose another file.',
    empty: 'This file is empty. Export the backup again.',
    notBackup:
      'This file isn’t a Jadeline backup. Look for one whose name starts with “jadeline-backup”.',
    damaged: 'This backup is incomplete or damaged. Export or copy it again.',
    newerVersion:
      'This backup is from a newer version of Jadeline. Update the app, then try again.',
    invalidExportDate: 'This backup has a missing or invalid export date. Export it again.',
    duplicateId:
      '%{entry} in this backup is a duplicate of an earlier one. Export the backup again.',
    unknownScenario:
      '%{entry} in this backup is for a routine that this version doesn’t have. Update the app, then try again.',
    unknownAcupoint:
      '%{entry} in this backup is an acupoint that this version doesn’t have. Update the app, then try again.',
    invalidDate: '%{entry} in this backup has an invalid date. Export the backup again.',
    invalidNote:
      '%{entry} in this backup has a note longer than %{maxNoteLength} characters. Export the backup again.',
    invalidValue:
      '%{entry} in this backup has a missing or invalid value for “%{fieldName}”. Export the backup again.',
  },
};
