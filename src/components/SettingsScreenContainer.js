import ListState from './ListState';
import ScreenContainer from './ScreenContainer';

/** A grouped screen that shows a spinner, or error with Retry, until isLoaded, and then children. */
const SettingsScreenContainer = ({
  title,
  isLoaded,
  error,
  errorTitle = 'Couldn’t load your settings',
  onRetry,
  children,
}) => (
  <ScreenContainer title={title} isGrouped isScrollable={isLoaded}>
    <ListState
      isLoading={!isLoaded}
      error={isLoaded ? null : error}
      errorTitle={errorTitle}
      onRetry={onRetry}>
      {children}
    </ListState>
  </ScreenContainer>
);

export default SettingsScreenContainer;
