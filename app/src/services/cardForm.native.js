import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

// Android also delivers the return link to React Navigation. It matches no screen, so the current
// screen stays in place.
export const getCardFormReturnUrl = () => createURL('card-form-closed');

/** Opens the card form in the system's in-app browser, and resolves when that closes. */
export async function openCardForm(formUrl) {
  // An ephemeral session shares no cookies with Safari, so iOS shows no sign-in prompt.
  await openAuthSessionAsync(formUrl, getCardFormReturnUrl(), { preferEphemeralSession: true });
}
