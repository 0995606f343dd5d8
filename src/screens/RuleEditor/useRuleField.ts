// react-hook-form's `useController`, typed for the rule form.
import { useController, type UseControllerReturn } from 'react-hook-form';

import type { RuleFormValues } from './ruleFormSchema';

/** After a failed submit, a change also revalidates the `dependentFields`. */
export function useRuleField<Name extends keyof RuleFormValues>(
  name: Name,
  dependentFields?: (keyof RuleFormValues)[],
): UseControllerReturn<RuleFormValues, Name> {
  return useController<RuleFormValues, Name>({ name, rules: { deps: dependentFields } });
}
