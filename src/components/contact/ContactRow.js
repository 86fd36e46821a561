import {useRegion} from '../../hooks/useRegion';
import {useSession, useStore} from '../../hooks/useRuntime';
import {
  formatContactPhone,
  getContactName,
  getOwnership,
} from '../../utils/contact/contactFields';
import {joinDetails} from '../../utils/joinDetails';
import {createExcerpt, matchesQuery} from '../../utils/searchText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import ListRow from '../ListRow';
import MatchedText from './MatchedText';

/** Returns the number, address or note that matches query, unless the name and company already do. */
const findMatchingDetail = (contact, query, region) => {
  if (
    query === '' ||
    matchesQuery(`${getContactName(contact)} ${contact.company}`, query)
  ) {
    return undefined;
  }
  const value = [
    ...contact.phones.map(phone => formatContactPhone(phone, region)),
    ...contact.emails,
  ].find(text => matchesQuery(text, query));
  if (value === undefined && matchesQuery(contact.notes, query)) {
    return createExcerpt(contact.notes, query);
  }
  return value;
};

const getDefaultDetail = ({phones: [phone], emails: [email]}, region) =>
  phone ? formatContactPhone(phone, region) : email;

/** A contact with its company and number. Other props go to ListRow. */
const ContactRow = ({contact, query = '', ...rowProps}) => {
  const region = useRegion();
  const isReceived = useSession(
    state => getOwnership(contact, state.user?.id) === 'received',
  );
  const ownerName = useStore(
    'colleagues',
    state => state.colleaguesById[contact.ownerUserId]?.name,
  );
  const name = getContactName(contact);
  const origin = isReceived
    ? `From ${ownerName ?? 'a colleague'}`
    : contact.company !== name && contact.company;
  const details = joinDetails(
    origin,
    findMatchingDetail(contact, query, region) ??
      getDefaultDetail(contact, region),
  );

  return (
    <ListRow
      leading={<Avatar id={contact.id} name={name} />}
      title={name}
      query={query}
      subtitle={details && <MatchedText text={details} query={query} />}
      trailing={
        contact.isPending && (
          <Icon name="cloud-upload-outline" size={18} color="text-secondary" />
        )
      }
      {...rowProps}
    />
  );
};

export default ContactRow;
