import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  createEmailEntry,
  createPhoneEntry,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../utils/contact/contactForm';
import TextField from '../TextField';
import Typography from '../Typography';
import EntryList from './EntryList';
import PhoneField from './PhoneField';
import PhoneLabelButton from './PhoneLabelButton';

const renderPhoneField = (entry, fieldProps, updateEntry) => (
  <>
    <View className="-mb-1.5 -mt-3 flex-row items-center justify-between gap-3">
      <Typography aria-hidden variant="label" color="text-secondary">
        {fieldProps.label}
      </Typography>
      <PhoneLabelButton
        fieldLabel={fieldProps.label}
        value={entry.label}
        onChange={label => updateEntry({label})}
      />
    </View>
    <PhoneField {...fieldProps} isLabelHidden placeholder={undefined} />
  </>
);

const renderEmailField = (entry, fieldProps) => (
  <TextField
    {...fieldProps}
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete="off"
    maxLength={MAX_EMAIL_LENGTH}
  />
);

/** The fields of the contact editor. Autofill is off, since it offers the user's own details. */
const ContactForm = ({form, errors, isNew, onChange}) => {
  const lastNameRef = useRef(null);
  const companyRef = useRef(null);

  const getNameProps = (name, nextRef) => ({
    value: form[name],
    error: errors[name],
    onChangeText: text => onChange(name, text),
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
    maxLength: MAX_NAME_LENGTH,
    ...(nextRef && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => nextRef.current.focus(),
    }),
  });

  return (
    <View className="gap-3">
      <TextField
        label="First name"
        autoFocus={isNew}
        {...getNameProps('firstName', lastNameRef)}
      />
      <TextField
        ref={lastNameRef}
        label="Last name"
        {...getNameProps('lastName', companyRef)}
      />
      <TextField
        ref={companyRef}
        label="Company"
        {...getNameProps('company')}
      />
      <View>
        <EntryList
          noun="Phone"
          entries={form.phones}
          errors={errors}
          createEntry={() => createPhoneEntry(form.phones)}
          renderField={renderPhoneField}
          onChange={phones => onChange('phones', phones)}
        />
        <EntryList
          noun="Email"
          entries={form.emails}
          errors={errors}
          createEntry={createEmailEntry}
          renderField={renderEmailField}
          onChange={emails => onChange('emails', emails)}
        />
        <TextField
          multiline
          label="Notes"
          value={form.notes}
          maxLength={MAX_NOTES_LENGTH}
          textAlignVertical="top"
          style={styles.notes}
          onChangeText={text => onChange('notes', text)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({notes: {minHeight: 92}});

export default ContactForm;
