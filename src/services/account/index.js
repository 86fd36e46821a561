import {tokenStorage} from './tokenStorage';

export const createAccountServices = () => ({tokenStorage});
