import Type from './Type.js';

/** One labelled line of a word's analysis. */
const Fact = ({ label, tone = 'text', children }) => (
  <Type variant="small" tone={tone}>
    <Type variant="label" tone="muted">
      {label}{' '}
    </Type>
    {children}
  </Type>
);

export default Fact;
