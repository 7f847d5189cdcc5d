import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { ArrowKind } from '../../src/components/Arrow';
import { Button } from '../../src/components/Button';
import { Icon } from '../../src/components/Icon';
import { IconButton } from '../../src/components/IconButton';
import { PressableField } from '../../src/components/PressableField';

function isControl({ type, props }: ReactTestInstance): boolean {
  return typeof type === 'string' && (type === 'TextInput' || props.onClick !== undefined);
}

function hasAncestor(node: ReactTestInstance, matches: (node: ReactTestInstance) => boolean) {
  return node.parent !== null && (matches(node.parent) || hasAncestor(node.parent, matches));
}

/** Returns every pressable element and text field that a screen reader can reach. */
export function getControls(): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll(isControl).filter((node) => !isHiddenFromAccessibility(node));
}

function getSpokenText(node: ReactTestInstance | string): string {
  if (typeof node === 'string') {
    return node;
  }
  if (node.props['aria-hidden']) {
    return '';
  }
  const label =
    typeof node.type === 'string' && (node.props['aria-label'] ?? node.props.accessibilityLabel);
  return label || node.children.map(getSpokenText).join(' ');
}

export function getName(control: ReactTestInstance): string {
  return getSpokenText(control).replace(/\s+/g, ' ').trim();
}

/** Returns what stops a screen reader from describing or reaching `control`, if anything. */
export function findLabelFault(control: ReactTestInstance): string | undefined {
  if (getName(control) === '') {
    return 'has no label';
  }
  if (control.type !== 'TextInput' && !control.props.role && !control.props.accessibilityRole) {
    return 'has no role';
  }
  // VoiceOver reads a control as one element, and skips whatever is inside it.
  return hasAncestor(control, isControl) ? 'is inside another control' : undefined;
}

/** Returns true for a row, tile or text link. Buttons, fields and expanding steps need no arrow. */
export function isRow(control: ReactTestInstance): boolean {
  const { role, accessibilityState } = control.props;
  return (
    (role === 'button' || role === 'link') &&
    !accessibilityState?.disabled &&
    accessibilityState?.expanded === undefined &&
    !hasAncestor(control, ({ type }) => [Button, IconButton, PressableField].includes(type))
  );
}

const ARROWS_BY_ICON: Record<string, ArrowKind> = {
  'chevron-forward': 'chevron',
  'chevron-down': 'chevron',
  'open-outline': 'external',
};

export function getArrow(control: ReactTestInstance): ArrowKind {
  const arrows = control.findAllByType(Icon).map(({ props }) => ARROWS_BY_ICON[props.name]);
  return arrows.find(Boolean) ?? 'none';
}

/** Returns the number of arrows on the screen that are not part of a control. */
export function countStrayArrows(): number {
  return screen
    .UNSAFE_queryAllByType(Icon)
    .filter((icon) => icon.props.name in ARROWS_BY_ICON && !hasAncestor(icon, isControl)).length;
}
