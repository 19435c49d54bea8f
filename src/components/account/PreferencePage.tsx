import { StyleSheet, View } from 'react-native';

import type { Preferences } from '@/services/storage/savedPreferences';
import { updatePreferences, usePreferenceStore } from '@/stores/preferenceStore';
import { showErrorToast } from '@/stores/toastStore';
import { SPACE } from '@/theme/metrics';

import { ChoiceRow } from '../ChoiceRow';
import type { IconName } from '../Icon';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';

interface Props<Name extends keyof Preferences> {
  name: Name;
  title: string;
  intro: string;
  options: { value: Preferences[Name]; title: string; icon?: IconName }[];
}

/** A page of radio buttons for one preference. A choice applies at once. */
export function PreferencePage<Name extends keyof Preferences>({
  name,
  title,
  intro,
  options,
}: Props<Name>) {
  const currentValue = usePreferenceStore((preferences) => preferences[name]);
  return (
    <ScrollPage title={title} worksOffline>
      <ThemedText tone="muted">{intro}</ThemedText>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({ value, ...props }) => (
          <ChoiceRow
            key={value}
            role="radio"
            isChecked={value === currentValue}
            onChange={() => updatePreferences({ [name]: value }).catch(showErrorToast)}
            {...props}
          />
        ))}
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.sm } });
