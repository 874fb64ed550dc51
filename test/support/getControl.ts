import {
  getDefaultNormalizer,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|radio|checkbox|tab)$/;

const normalize = getDefaultNormalizer();

const isHost = element => typeof element.type === 'string';
const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

function isControl({ type, props }) {
  const isAccessible = props.accessible ?? type === 'Text';
  return isAccessible && CONTROL_ROLES.test(props.role ?? props.accessibilityRole);
}

function says(element, name) {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  const text = element.type === 'Text' ? textOf(element) : undefined;
  return [label, text]
    .filter(Boolean)
    .map(normalize)
    .some(words => (typeof name === 'string' ? words === name : name.test(words)));
}

/** `enclosing` is the control that the element is part of, if any. */
function findControl(element, name, enclosing) {
  if (typeof element === 'string' || element.props?.['aria-hidden']) return null;

  const control = enclosing ?? (isHost(element) && isControl(element) ? element : null);
  if (control && isHost(element) && says(element, name) && !isHiddenFromAccessibility(element)) {
    return control;
  }
  for (const child of element.children) {
    const found = findControl(child, name, control);
    if (found) return found;
  }
  return null;
}

/**
 * The first control that `getAllByRole` would give. That query also searches every covered screen,
 * which takes a quarter of a test's time, so here it only reports a control that is missing.
 */
export function getControl(name) {
  return findControl(screen.UNSAFE_root, name, null) ?? screen.getByRole(CONTROL_ROLES, { name });
}
