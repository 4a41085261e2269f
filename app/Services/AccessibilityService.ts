export type AccessibilityService = object;
