import { Dimensions } from 'react-native';

/** What a phone draws at 200%. Text that sets a lower limit of its own is smaller there. */
const SIZES = `
  :root { --text-12: 24px; --text-14: 28px; --text-16: 32px; --text-18: 36px }
  :root { --text-22: 35px; --text-30: 39px; --text-44: 48px }
  [role=button][aria-label] { --text-14: 21px; --text-16: 24px }
  [role=tablist] { --text-12: 12px }`;

function doubleFontScale(): void {
  Dimensions.get('window').fontScale = 2;
}

/** A browser has no setting for the size of text alone. */
export function enlargeText(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${SIZES}</style>`);
  doubleFontScale();
  Dimensions.addEventListener('change', doubleFontScale);
}
