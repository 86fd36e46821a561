import EmptyState from '../EmptyState';

const NoResultsState = ({
  query,
  message = 'Check the spelling, or try fewer words.',
  action,
}) => (
  <EmptyState
    icon="search-outline"
    title={`No results for “${query.trim()}”`}
    message={message}
    action={action}
  />
);

export default NoResultsState;
