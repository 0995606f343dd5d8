// Runs the Swift and Kotlin tests against one file of plan cases: `npm run test:native`.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPlanCases } from '../support/planCases';
import { runKotlinTests } from './kotlin';
import { runSwiftTests } from './swift';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'mawqut-native-'));
const planCasesPath = path.join(temporaryDirectory, 'plan-cases.json');

try {
  writeFileSync(planCasesPath, JSON.stringify(createPlanCases()));
  runSwiftTests(planCasesPath);
  runKotlinTests(planCasesPath);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
