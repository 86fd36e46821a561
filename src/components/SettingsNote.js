import Typography from './Typography';

/** An explanation above or below a Card. */
const SettingsNote = ({children}) => (
  <Typography variant="secondary" color="text-secondary" className="px-4 py-2">
    {children}
  </Typography>
);

export default SettingsNote;
