import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {useStore} from '../../hooks/useRuntime';
import {groupByDepartment} from '../../utils/contact/directory';
import {filterColleagues} from '../../utils/contact/directorySearch';
import EmptyState from '../EmptyState';
import CallButton from './CallButton';
import ColleagueRow from './ColleagueRow';
import DirectoryState from './DirectoryState';
import SectionedList from './SectionedList';

const ColleagueList = ({query}) => {
  const navigation = useNavigation();
  const colleagues = useStore('colleagues', state => state.activeColleagues);
  const sections = useMemo(
    () => groupByDepartment(filterColleagues(colleagues, query)),
    [colleagues, query],
  );

  const renderRow = colleague => (
    <ColleagueRow
      colleague={colleague}
      query={query}
      action={
        <CallButton name={colleague.name} target={{userId: colleague.id}} />
      }
      onPress={() =>
        navigation.navigate('ContactProfile', {userId: colleague.id})
      }
    />
  );

  return (
    <SectionedList sections={sections} resetKey={query} renderRow={renderRow}>
      <DirectoryState
        storeName="colleagues"
        errorTitle="Couldn’t load colleagues"
        query={query}>
        <EmptyState
          icon="business-outline"
          title="No colleagues yet"
          message="People appear here once your provider adds them."
        />
      </DirectoryState>
    </SectionedList>
  );
};

export default memo(ColleagueList);
