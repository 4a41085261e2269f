import type { AccessibilityService } from '@Services/AccessibilityService';

export type FakeAccessibility = AccessibilityService;

export function createFakeAccessibility(): FakeAccessibility {
  return {};
}
