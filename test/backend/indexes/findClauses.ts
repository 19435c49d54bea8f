import ts from 'typescript';

/** Calls that the index model does not cover. Each yields a clause that no listed query can have. */
const UNSUPPORTED_CALLS = ['collectionGroup', 'or', 'aggregate', 'getAggregateFromServer'];

function getArgumentText(argument) {
  return ts.isStringLiteralLike(argument) ? argument.text : argument.getText();
}

function describeCall({ expression, arguments: callArguments }) {
  const name = (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
  const [field, operator = 'asc'] = callArguments.map(getArgumentText);
  // es-toolkit also has an `orderBy`, which takes three arguments.
  const isOrder = name === 'orderBy' && callArguments.length <= 2;
  if (name === 'where' || isOrder) return [`${field} ${operator}`];
  return UNSUPPORTED_CALLS.includes(name) ? [`${name}, unsupported`] : [];
}

function findInNode(node) {
  const ownClauses = ts.isCallExpression(node) ? describeCall(node) : [];
  return [...node.getChildren().flatMap(findInNode), ...ownClauses];
}

/** Returns every Firestore filter and order in `sourceText`, in the notation of queries.ts. */
export function findClauses(sourceText) {
  return findInNode(ts.createSourceFile('source.ts', sourceText, ts.ScriptTarget.Latest, true));
}
