// The system's app picker: single apps, or a whole category.
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Icon } from '../../src/components/ui/Icon';
import { ListRow, type ListRowProps } from '../../src/components/ui/ListRow';
import { Text } from '../../src/components/ui/Text';
import type { ShieldAppearance } from '../../src/lock/plan/planFormat';
import type { AppSelection } from '../../src/services/shield';
import { SPACING } from '../../src/theme/metrics';
import { AppIcon } from '../standIns/AppIcon';
import {
  APP_CATEGORIES,
  getCategoryToken,
  INSTALLED_APPS,
  toPickedApp,
} from '../standIns/installedApps';

interface Props {
  appearance: ShieldAppearance;
  onAnswer: (selection: AppSelection | null) => void;
}

export function AppPicker({ appearance: { labels }, onAnswer }: Props): ReactNode {
  // The tokens of the checked apps and categories.
  const [checkedTokens, setCheckedTokens] = useState<string[]>([]);

  function getCheckboxProps(token: string): Partial<ListRowProps> {
    const isChecked = checkedTokens.includes(token);
    return {
      role: 'checkbox',
      'aria-checked': isChecked,
      trailing: <Icon name={isChecked ? 'checkbox' : 'square-outline'} color="accent" />,
      onPress: () =>
        setCheckedTokens(
          isChecked ? checkedTokens.filter((other) => other !== token) : [...checkedTokens, token],
        ),
    };
  }

  function submitSelection(): void {
    const categories = APP_CATEGORIES.map((label) => ({ token: getCategoryToken(label), label }));
    const choices = [...categories, ...INSTALLED_APPS.map(toPickedApp)];
    onAnswer({ apps: choices.filter(({ token }) => checkedTokens.includes(token)) });
  }

  return (
    <View testID="app-picker" style={styles.screen}>
      <Text role="heading" variant="label" isCentered>
        {labels.pickerTitle}
      </Text>
      <ScrollView contentContainerStyle={styles.list}>
        {APP_CATEGORIES.map((category, categoryIndex) => (
          <Card key={category}>
            <ListRow
              testID={`picker-category-${categoryIndex}`}
              title={category}
              description="The whole category"
              {...getCheckboxProps(getCategoryToken(category))}
            />
            {INSTALLED_APPS.filter((app) => app.category === category).map((app) => (
              <ListRow
                key={app.token}
                testID={`picker-app-${INSTALLED_APPS.indexOf(app)}`}
                title={app.label}
                leading={<AppIcon app={app} size={36} />}
                {...getCheckboxProps(app.token)}
              />
            ))}
          </Card>
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          testID="picker-cancel"
          variant="secondary"
          label={labels.cancel}
          onPress={() => onAnswer(null)}
          style={styles.action}
        />
        <Button
          testID="picker-done"
          label={labels.pickerDone}
          onPress={submitSelection}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.md, padding: SPACING.lg },
  list: { gap: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
