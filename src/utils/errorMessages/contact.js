export const contactErrorMessages = {
  contact_not_found:
    'This contact was deleted or is no longer shared with you.',
  contact_read_only: 'Only the person who shared this contact can change it.',
  contact_already_published: 'This contact is already shared with everyone.',
  contact_group_not_found: 'This group was deleted.',
  import_too_large:
    'This file is over 20 MB. Export fewer contacts, or leave out their photos.',
  import_too_many_rows:
    'This file has more than 50,000 contacts. Split it and import each part.',
  import_format_unknown:
    'This isn’t a contacts file. Choose a vCard (.vcf), or a CSV file whose first row names columns such as First Name and Phone.',
};
