/** “1 verse”, “1,017 verses”. */
export const counted = (count, singular, plural = `${singular}s`) =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? singular : plural}`;

/** “ahurahe: genitive singular of ahura-”. */
export const describeInflection = ({ headword, inflection: { form, parses } }) =>
  `${form}: ${
    parses
      .filter((parse) => parse !== 'indeclinable')
      .slice(0, 2)
      .join(' or ') || 'a form'
  } of ${headword}`;
