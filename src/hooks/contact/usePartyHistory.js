import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {isConversationWith} from '../../stores/contact/cachedActivity';
import {usePagedList} from '../usePagedList';
import {useIsOffline, useStore} from '../useRuntime';

/** Returns a value that changes with each call, and with each message to or from party. */
const useActivityVersion = party => {
  const lastCallId = useStore('callHistory', state => state.records[0]?.id);
  const revisions = useStore('conversations', state =>
    Object.values(state.conversationsById)
      .filter(conversation => isConversationWith(conversation, party))
      .map(({revision}) => revision)
      .join(),
  );
  return `${lastCallId}:${revisions}`;
};

/** Returns the paged history with a colleague (userId) or with numbers, kept current while the screen is in front. */
export const usePartyHistory = ({userId, numbers}) => {
  const fetchHistoryPage = useStore('search', state => state.fetchHistoryPage);
  const isOffline = useIsOffline();
  const joinedNumbers = numbers?.join('\n');
  const fetchPage = useCallback(
    (cursor, signal) =>
      fetchHistoryPage(
        {userId, numbers: joinedNumbers?.split('\n').filter(Boolean)},
        {cursor, signal, isOffline},
      ),
    [fetchHistoryPage, isOffline, userId, joinedNumbers],
  );
  const history = usePagedList(fetchPage);

  const {reload} = history;
  const isFocused = useIsFocused();
  const activityVersion = useActivityVersion({userId, numbers});
  const loadedVersionRef = useRef(activityVersion);
  useEffect(() => {
    if (isFocused && loadedVersionRef.current !== activityVersion) {
      loadedVersionRef.current = activityVersion;
      reload();
    }
  }, [isFocused, activityVersion, reload]);

  return history;
};
