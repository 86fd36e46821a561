import {formatCount} from '../formatCount';
import {joinDetails} from '../joinDetails';

const REASON_TEXTS = {
  duplicate: 'Already in your contacts',
  empty: 'No name, number or email',
  malformed: 'This entry is damaged',
  encoding:
    'Its accented letters use an older encoding, such as Windows-1252. Save the file as UTF-8 (in Excel, “CSV UTF-8”) and import it again.',
  invalid_number: 'A number can’t be dialed, so it’s in Notes',
  invalid_email: 'An email isn’t valid, so it’s in Notes',
  truncated: 'Very long text was shortened',
};

const describeRow = ({lineNumber, name, reason}) => ({
  key: lineNumber,
  name: name || 'No name',
  line: `Line ${lineNumber.toLocaleString()}`,
  reason: REASON_TEXTS[reason],
});

const buildSection = (title, rows) => ({
  title: joinDetails(title, rows.length.toLocaleString()),
  items: rows.map(describeRow),
});

const describeOutcome = (importedCount, skippedCount) => {
  if (skippedCount > 0) {
    return `${formatCount(skippedCount, 'entry was', 'entries were')} skipped.`;
  }
  return importedCount > 0
    ? 'They’re under Personal, where only you see them.'
    : 'This file has no contacts in it.';
};

/** Returns the headline and the list sections of a ContactImportResult. */
export const describeImport = ({importedCount, skippedCount, rows}) => ({
  title:
    importedCount > 0
      ? `${formatCount(importedCount, 'contact')} imported`
      : 'No contacts imported',
  message: describeOutcome(importedCount, skippedCount),
  sections: [
    buildSection(
      'Skipped',
      rows.filter(({isImported}) => !isImported),
    ),
    buildSection(
      'Imported with changes',
      rows.filter(({isImported}) => isImported),
    ),
  ],
});
