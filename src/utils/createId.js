import {v4} from 'uuid';

export const createId = () => v4();
