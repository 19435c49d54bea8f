export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}
