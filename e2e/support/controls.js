// Locators for controls that many journeys use.

export function locateButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function locateHeart(page, name) {
  return page.getByRole("checkbox", { name: `Save ${name}` });
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}
