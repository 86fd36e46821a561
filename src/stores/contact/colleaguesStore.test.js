import {createTestContext, TEST_USER} from '../../testing/createTestContext';
import {createColleaguesStore} from './colleaguesStore';

const buildColleague = (name, overrides) => ({
  id: name,
  name,
  extensions: [],
  isActive: true,
  ...overrides,
});

const createStore = colleagues => {
  const api = {
    listColleagues: jest.fn(async () => ({colleagues})),
    listPresence: jest.fn(async () => ({presence: []})),
  };
  const context = createTestContext({api: {colleagues: api}});
  return {api, socket: context.socket, store: createColleaguesStore(context)};
};

test('lists only the other active users', async () => {
  const {store} = createStore([
    buildColleague('Mei'),
    buildColleague('Omar', {isActive: false}),
    buildColleague('Ben', {id: TEST_USER.id}),
  ]);

  await store.getState().synchronize();

  expect(store.getState().activeColleagues.map(({name}) => name)).toEqual([
    'Mei',
  ]);
});

test('a presence update during a request wins over its response', async () => {
  const {api, socket, store} = createStore([]);
  api.listPresence.mockImplementation(async () => {
    socket.receiveFrame('presence:update', {
      presence: [{userId: 'Mei', status: 'on_call'}],
    });
    return {presence: [{userId: 'Mei', status: 'available'}]};
  });

  await store.getState().synchronize();

  expect(store.getState().presenceByUserId).toEqual({Mei: 'on_call'});
});

test('fetches the list again when an unknown user comes online', async () => {
  const {api, socket, store} = createStore([]);
  await store.getState().synchronize();

  socket.receiveFrame('presence:update', {
    presence: [{userId: 'Mei', status: 'available'}],
  });

  expect(api.listColleagues).toHaveBeenCalledTimes(2);
});
