import {useState} from 'react';
import {View} from 'react-native';
import Avatar from '../../components/Avatar';
import Banner from '../../components/Banner';
import HeaderButton from '../../components/HeaderButton';
import ContactForm from '../../components/contact/ContactForm';
import DiscardChangesModal from '../../components/DiscardChangesModal';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useContactForm} from '../../hooks/contact/useContactForm';
import {useSaveAndLeave} from '../../hooks/contact/useSaveAndLeave';
import {useStores} from '../../hooks/useRuntime';
import {getContactName} from '../../utils/contact/contactFields';
import {showToast} from '../../utils/showToast';

/** Edits contactId, or creates a contact in scope, which may start from a number (e164) or a rejectedWrite. */
const ContactEditorScreen = ({route}) => {
  const {
    contactId,
    e164,
    scope = 'personal',
    rejectedWrite,
  } = route.params ?? {};
  const contacts = useStores().contacts.getState();
  // Changes are measured against the contact as it was opened, so a colleague's edit meanwhile is kept.
  const [original] = useState(contacts.contactsById[contactId]);
  const {
    form,
    fields,
    changes,
    errors,
    hasChanges,
    setValue,
    validateContactForm,
  } = useContactForm(
    original ??
      rejectedWrite?.draft ?? {phones: e164 ? [{label: 'Mobile', e164}] : []},
  );

  const {runSave, isSaving, isSaved} = useSaveAndLeave(async () => {
    await (original
      ? contacts.updateContact(original, changes)
      : contacts.createContact(fields, scope));
    if (rejectedWrite) {
      await contacts.discardRejectedWrite(rejectedWrite.contactId);
    }
  });

  const handleSave = () =>
    validateContactForm()
      ? runSave()
      : showToast('Check the marked fields.', {tone: 'error'});

  return (
    <ScreenContainer
      isScrollable
      title={original ? 'Edit contact' : 'New contact'}
      headerRight={
        <HeaderButton label="Save" isLoading={isSaving} onPress={handleSave} />
      }>
      <OfflineBanner
        className="mb-3"
        message="This will sync when you reconnect."
      />
      {(original?.scope ?? scope) === 'shared' && (
        <Banner
          className="mb-3"
          tone="primary"
          icon="business-outline"
          title="Everyone can see and edit this contact"
        />
      )}
      <View className="items-center pb-2">
        <Avatar id={contactId ?? ''} name={getContactName(fields)} size={72} />
      </View>
      <ContactForm
        form={form}
        errors={errors}
        isNew={!original}
        onChange={setValue}
      />
      <DiscardChangesModal hasChanges={hasChanges && !isSaved} />
    </ScreenContainer>
  );
};

export default ContactEditorScreen;
