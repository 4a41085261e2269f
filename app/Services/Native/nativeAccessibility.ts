import type { AccessibilityService } from '../AccessibilityService';

export function createNativeAccessibility(): AccessibilityService {
  return {};
}
