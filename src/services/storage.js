import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const createStorage = databaseName => createAsyncStorage(databaseName);
