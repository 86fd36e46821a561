import {ApiError} from '../../api/ApiError';
import {createTestContext, TEST_USER} from '../../testing/createTestContext';
import {EMPTY_FIELDS} from '../../utils/contact/contactFields';
import {createId} from '../../utils/createId';
import {createContactsStore, MAX_IMPORT_BYTES} from './contactsStore';
import {RETRY_DELAY_MS} from './contactWriteQueue';

const DANA_NUMBER = '+12025550143';
const DANA_FIELDS = {
  ...EMPTY_FIELDS,
  firstName: 'Dana',
  phones: [{label: 'Mobile', e164: DANA_NUMBER}],
};
const NETWORK_ERROR = new ApiError({code: 'network_error'});

const buildContact = overrides => ({
  ...DANA_FIELDS,
  id: createId(),
  scope: 'personal',
  ownerUserId: TEST_USER.id,
  sharedWithUserIds: [],
  revision: 1,
  ...overrides,
});

const buildChanges = overrides => ({
  contacts: [],
  removedIds: [],
  throughRevision: 1,
  hasMore: false,
  ...overrides,
});

const listNames = store =>
  store.getState().contacts.map(({firstName}) => firstName);

let context;
let api;

const openStore = async () => {
  const store = createContactsStore(context);
  await store.getState().hydrate();
  return store;
};

const openSynchronizedStore = async (...contacts) => {
  api.listChanges.mockResolvedValueOnce(buildChanges({contacts}));
  const store = await openStore();
  await store.getState().synchronize();
  return store;
};

beforeEach(() => {
  jest.useFakeTimers();
  api = {
    listChanges: jest.fn(async throughRevision =>
      buildChanges({throughRevision}),
    ),
    createContact: jest.fn().mockRejectedValue(NETWORK_ERROR),
    updateContact: jest.fn().mockRejectedValue(NETWORK_ERROR),
    deleteContact: jest.fn().mockRejectedValue(NETWORK_ERROR),
    importContacts: jest.fn(),
  };
  context = createTestContext({api: {contacts: api}});
});

afterEach(() => context.dispose());

test('follows pages of changes to the end', async () => {
  api.listChanges
    .mockResolvedValueOnce(
      buildChanges({
        contacts: [buildContact({firstName: 'Luis'})],
        hasMore: true,
      }),
    )
    .mockResolvedValueOnce(
      buildChanges({
        contacts: [buildContact({revision: 2})],
        throughRevision: 2,
      }),
    );
  const store = await openStore();

  await store.getState().synchronize();

  expect(listNames(store)).toEqual(['Dana', 'Luis']);
});

test('shows cached contacts after a restart without a request', async () => {
  await openSynchronizedStore(buildContact());
  api.listChanges.mockClear();

  expect(listNames(await openStore())).toEqual(['Dana']);
  expect(api.listChanges).not.toHaveBeenCalled();
});

test('caches contacts again after a failed storage write', async () => {
  jest
    .spyOn(context.services.storage, 'setItem')
    .mockRejectedValueOnce(new Error('storage is full'));
  const store = await openSynchronizedStore(buildContact());

  await store.getState().synchronize();

  expect(listNames(await openStore())).toEqual(['Dana']);
});

test('removes a revoked contact from the cache', async () => {
  const contact = buildContact();
  const store = await openSynchronizedStore(contact);
  api.listChanges.mockResolvedValueOnce(
    buildChanges({removedIds: [contact.id], throughRevision: 2}),
  );

  await store.getState().synchronize();

  expect(listNames(await openStore())).toEqual([]);
});

test('keeps offline writes across a restart and sends them in order', async () => {
  const offlineStore = await openStore();
  const contactId = await offlineStore.getState().createContact(DANA_FIELDS);
  await offlineStore
    .getState()
    .updateContact(offlineStore.getState().contactsById[contactId], {
      company: 'Harbor',
    });
  await offlineStore.getState().sendPendingWrites();
  api.createContact.mockImplementation(async request => buildContact(request));
  api.updateContact.mockImplementation(async (id, changes) =>
    buildContact({id, ...changes, revision: 2}),
  );

  const store = await openStore();
  await store.getState().synchronize();

  expect(api.updateContact.mock.calls).toEqual([
    [contactId, {company: 'Harbor'}],
  ]);
  expect(store.getState().contacts).toEqual([
    buildContact({id: contactId, company: 'Harbor', revision: 2}),
  ]);
});

test('shows a queued edit on top of a change by a colleague', async () => {
  const contact = buildContact();
  const store = await openSynchronizedStore(contact);
  await store.getState().updateContact(contact, {company: 'Harbor'});
  api.listChanges.mockResolvedValueOnce(
    buildChanges({
      contacts: [{...contact, notes: 'Mornings', revision: 2}],
      throughRevision: 2,
    }),
  );

  await store.getState().synchronize();

  expect(store.getState().contacts[0]).toMatchObject({
    company: 'Harbor',
    notes: 'Mornings',
  });
});

test('retries a write after a server failure', async () => {
  const contact = buildContact();
  const store = await openSynchronizedStore(contact);
  api.deleteContact
    .mockRejectedValueOnce(new ApiError({code: 'internal_error', status: 500}))
    .mockResolvedValue('');
  await store.getState().deleteContact(contact.id);

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(store.getState().pendingWrites).toEqual([]);
});

test('keeps a write that fails because the session ended', async () => {
  const store = await openStore();
  api.createContact.mockRejectedValue(
    new ApiError({code: 'unauthorized', status: 401}),
  );

  await store.getState().createContact(DANA_FIELDS);
  await store.getState().sendPendingWrites();

  expect(store.getState().pendingWrites).toHaveLength(1);
});

test('keeps the draft of an edit to a deleted contact without restoring the contact', async () => {
  const contact = buildContact();
  const store = await openSynchronizedStore(contact);
  api.updateContact.mockRejectedValue(
    new ApiError({code: 'contact_not_found', status: 404}),
  );

  await store.getState().updateContact(contact, {company: 'Harbor'});
  await store.getState().sendPendingWrites();

  expect(store.getState()).toMatchObject({
    contacts: [],
    pendingWrites: [],
    rejectedWrites: [{draft: {...DANA_FIELDS, company: 'Harbor'}}],
  });
});

test.each([
  [['organization', 'own', 'received'], 'own'],
  [['organization', 'received'], 'received'],
])('among %j, a number is named after %s', async (ownerships, expectedName) => {
  const fieldsByOwnership = {
    own: {},
    received: {ownerUserId: 'colleague'},
    organization: {scope: 'shared', ownerUserId: undefined},
  };

  const store = await openSynchronizedStore(
    ...ownerships.map(firstName =>
      buildContact({firstName, ...fieldsByOwnership[firstName]}),
    ),
  );

  expect(store.getState().contactsByNumber.get(DANA_NUMBER).firstName).toBe(
    expectedName,
  );
});

test('refuses an oversized import before uploading it', async () => {
  const store = await openStore();

  await expect(
    store.getState().importFile({sizeBytes: MAX_IMPORT_BYTES + 1}),
  ).rejects.toMatchObject({code: 'import_too_large'});
  expect(api.importContacts).not.toHaveBeenCalled();
});
