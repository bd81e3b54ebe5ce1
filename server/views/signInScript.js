// The inline script of the sign-in pages. It blocks a second submit, which would cancel the first
// response after its code was consumed. The forms also work without it.

export const SIGN_IN_SCRIPT = `
addEventListener("submit", (event) => {
  if (event.target.hasAttribute("aria-busy")) {
    event.preventDefault();
  }
  event.target.setAttribute("aria-busy", "true");
});
addEventListener("pageshow", () => document.forms[0]?.removeAttribute("aria-busy"));
`;
