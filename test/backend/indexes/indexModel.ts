/** Firestore's rules for which index serves a query. The emulator does not enforce them. */
import { isEqual, partition, uniq } from 'es-toolkit';

const DOCUMENT_ID = 'documentId()';
const ORDER_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };
const EQUALITY_MODES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

export function parseQuery(queryText) {
  const [collection, clausesText] = queryText.split(': ');
  return { collection, clauses: clausesText.split(', ') };
}

/** Returns the query's sort order. A range filter orders by its field, and the id orders last. */
function getSortEntries(clauses) {
  const directions = new Map(clauses.filter(([, operator]) => operator in ORDER_MODES));
  const entries = [];
  let previousDirection = 'asc';
  for (const field of uniq([...directions.keys(), ...clauses.map(([name]) => name)])) {
    const direction = directions.get(field) ?? previousDirection;
    const isImplicit = field === DOCUMENT_ID && direction === previousDirection;
    if (!isImplicit) entries.push([field, ORDER_MODES[direction]]);
    previousDirection = direction;
  }
  return entries;
}

function getRequiredEntries({ clauses }) {
  const [equalities, others] = partition(
    clauses.map((clause) => clause.split(' ')),
    ([, operator]) => operator in EQUALITY_MODES,
  );
  return {
    equalityEntries: equalities.map(([field, operator]) => [field, EQUALITY_MODES[operator]]),
    sortEntries: getSortEntries(others),
  };
}

/** A composite index lists the equality fields in any order, and then the sort order. */
export function matchesCompositeIndex(query, { collectionGroup, fields }) {
  const { equalityEntries, sortEntries } = getRequiredEntries(query);
  const entries = fields.map(({ fieldPath, order, arrayConfig }) => [
    fieldPath,
    order ?? arrayConfig,
  ]);
  return (
    collectionGroup === query.collection &&
    isEqual(entries.slice(0, equalityEntries.length).sort(), equalityEntries.sort()) &&
    isEqual(entries.slice(equalityEntries.length), sortEntries)
  );
}

/** The automatic indexes serve any number of equality filters, or one sorted field alone. */
function matchesSingleFieldIndexes(query, fieldOverrides) {
  const { equalityEntries, sortEntries } = getRequiredEntries(query);
  const fields = [...equalityEntries, ...sortEntries].map(([field]) => field);
  const hasExemptField = fieldOverrides
    .filter(({ collectionGroup }) => collectionGroup === query.collection)
    .some(({ fieldPath }) => fields.some((field) => `${field}.`.startsWith(`${fieldPath}.`)));
  return (sortEntries.length === 0 || fields.length === 1) && !hasExemptField;
}

export function isIndexed(query, { indexes, fieldOverrides }) {
  return (
    matchesSingleFieldIndexes(query, fieldOverrides) ||
    indexes.some((index) => matchesCompositeIndex(query, index))
  );
}
