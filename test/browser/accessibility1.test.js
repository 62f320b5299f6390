import { defineAccessibilityTests } from '@/test/support/accessibilitySuite';

defineAccessibilityTests(1);
