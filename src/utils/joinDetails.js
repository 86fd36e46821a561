/** Joins the parts that are present into one secondary line: 'Harbor Dental · Mobile'. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
