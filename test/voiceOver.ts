import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { advanceTime } from './screens';

function getLabel(node) {
  if (typeof node === 'string') return node;
  const ownLabel = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return ownLabel ?? node.children.map(getLabel).join('');
}

/** Returns the label and language of each element that VoiceOver stops at, in reading order. */
export function listSpokenElements(node = screen.root) {
  if (typeof node === 'string') return [];
  if (typeof node.type === 'string') {
    if (isHiddenFromAccessibility(node)) return [];
    const { accessible = node.type === 'Text', accessibilityLanguage = 'en' } = node.props;
    if (accessible) return [{ label: getLabel(node), language: accessibilityLanguage }];
    // Nested text is never an element of its own.
    if (node.type === 'Text') return [];
  }
  return node.children.flatMap((child) => listSpokenElements(child));
}

/** Activates a control as a VoiceOver double tap does. */
export async function activateControl(role, name) {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityTap');
  await advanceTime();
}
