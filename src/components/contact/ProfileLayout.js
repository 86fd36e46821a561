import {View} from 'react-native';
import {usePartyHistory} from '../../hooks/contact/usePartyHistory';
import Card from '../Card';
import OfflineBanner from '../OfflineBanner';
import ScreenContainer from '../ScreenContainer';
import SectionHeader from '../SectionHeader';
import Typography from '../Typography';
import HistoryRow from './HistoryRow';
import PageFooter from './PageFooter';
import SectionedList from './SectionedList';

const NoHistoryCard = () => (
  <Card className="mx-4">
    <Typography
      variant="secondary"
      color="text-secondary"
      className="px-6 py-5 text-center">
      No calls or messages yet.
    </Typography>
  </Card>
);

/** A profile screen: heading, a card of details, and the paged history with party ({userId} or {numbers}). */
const ProfileLayout = ({party, heading, details, headerRight, children}) => {
  const history = usePartyHistory(party);
  const {items, isLoading, error, loadMore} = history;
  const rows = items.map((item, index) => ({
    key: (item.call ?? item.message).id,
    item,
    index,
  }));

  const header = (
    <>
      {heading}
      {details.length > 0 && <Card className="mx-4 mt-3">{details}</Card>}
      <View className="px-3.5">
        <SectionHeader title="History" />
      </View>
      {items.length === 0 && !isLoading && !error && <NoHistoryCard />}
    </>
  );

  return (
    <ScreenContainer isGrouped headerRight={headerRight}>
      <OfflineBanner message="Calls are unavailable, and history shows only what’s on this phone." />
      <SectionedList
        sections={[{items: rows}]}
        renderRow={({item, index}) => (
          <HistoryRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<PageFooter list={history} />}
        onEndReached={loadMore}
      />
      {children}
    </ScreenContainer>
  );
};

export default ProfileLayout;
