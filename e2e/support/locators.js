// scope is a page or a locator.
const getButton = (scope, name) => scope.getByRole('button', {name, exact: true});
const getField = (scope, name) => scope.getByRole('textbox', {name, exact: true});
const getHeading = (scope, name) => scope.getByRole('heading', {name, exact: true});

module.exports = {getButton, getField, getHeading};
