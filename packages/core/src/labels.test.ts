import { expect, test } from 'vitest';
import { ruleWords } from './index';

test("a chain rule's level is said once", () => {
  const requirement = 'Traction tires are required.';
  expect(ruleWords({ level: 'R-1', requirement })).toBe('R-1: Traction tires are required.');
  expect(ruleWords({ level: 'Traction tires required', requirement })).toBe(requirement);
});
