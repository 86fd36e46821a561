import Typography from './Typography';

const SectionHeader = ({title}) => (
  <Typography
    role="heading"
    variant="label"
    color="text-secondary"
    className="px-4 pb-1.5 pt-4">
    {title}
  </Typography>
);

export default SectionHeader;
