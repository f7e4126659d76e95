export const getCardFormReturnUrl = () => window.location.href;

/** Navigates this tab to the card form. The app loads again when the form redirects back. */
export async function openCardForm(formUrl) {
  window.location.assign(formUrl);
}
