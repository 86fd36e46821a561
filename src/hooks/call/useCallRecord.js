import {useStore} from '../useRuntime';
import {useLoadedValue} from './useLoadedValue';

/** Returns {record, error, reload} for a history row, which may be older than the loaded pages. */
export const useCallRecord = callId => {
  const loadRecord = useStore('callHistory', state => state.loadRecord);
  const listedRecord = useStore('callHistory', state =>
    state.records.find(record => record.id === callId),
  );
  const {value, error, reload} = useLoadedValue(loadRecord, callId);

  return {record: listedRecord ?? value, error, reload};
};
