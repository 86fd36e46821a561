import axios from 'axios';
import {ApiError, createResponseError} from './ApiError';

const REQUEST_TIMEOUT_MS = 20000;
const SESSION_REJECTED_STATUSES = [401, 402];

const convertError = error => {
  if (axios.isCancel(error)) {
    return new ApiError({code: 'cancelled', message: 'request was cancelled'});
  }
  if (!error.response) {
    return new ApiError({code: 'network_error', message: error.message});
  }
  const {status, data, headers} = error.response;
  return createResponseError(status, data, headers);
};

const isSessionRejection = error =>
  SESSION_REJECTED_STATUSES.includes(error.status) &&
  error.code !== 'server_unavailable';

/**
 * Creates an axios instance whose requests reject with ApiError.
 *
 * getCredentials returns {serverUrl, token}, or null to cancel the request.
 * onSessionRejected receives the error when the server refuses a request that carried a token.
 */
export const createClient = ({getCredentials, onSessionRejected}) => {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: {indexes: null},
  });

  client.interceptors.request.use(config => {
    const credentials = getCredentials();
    if (!credentials) {
      throw new axios.CanceledError();
    }
    config.baseURL = credentials.serverUrl;
    if (credentials.token) {
      config.headers.Authorization = `Bearer ${credentials.token}`;
    }
    return config;
  });

  client.interceptors.response.use(undefined, axiosError => {
    const error = convertError(axiosError);
    if (isSessionRejection(error) && axiosError.config.headers.Authorization) {
      onSessionRejected(error);
    }
    throw error;
  });

  return client;
};
