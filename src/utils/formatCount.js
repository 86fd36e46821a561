/** formatCount(1, 'member') is '1 member'; formatCount(1200, 'member') is '1,200 members'. */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
