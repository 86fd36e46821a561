import Typography from '../Typography';

/** The time at the end of a ListRow, level with its title. */
const RowTime = ({text}) => (
  <Typography
    variant="caption"
    color="text-secondary"
    maxFontSizeMultiplier={1.3}
    className="self-start pt-1">
    {text}
  </Typography>
);

export default RowTime;
