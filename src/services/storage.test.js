import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import range from 'lodash/range';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('removes keys in batches within SQLite’s variable limit', async () => {
  const removeMany = jest.fn();
  createAsyncStorage.mockReturnValue({removeMany});
  const keys = range(1000).map(String);

  await createStorage('test').removeMany(keys);

  expect(removeMany.mock.calls).toEqual([[keys.slice(0, 999)], [['999']]]);
});
