import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ServerAddress } from '@/services/server/serverConfig';
import { SPACE } from '@/theme/metrics';

import { ChoiceRow } from '../ChoiceRow';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import type { ValidatedForm } from '../form/useValidatedForm';
import { SegmentPicker } from '../SegmentPicker';
import { ThemedText } from '../ThemedText';
import { getImpliedTls, PORT_CHOICES, splitHostUrl, type ServerFields } from './serverForm';

type ServerForm = ValidatedForm<ServerFields, ServerAddress>;

function setServerFields(form: ServerForm, fields: Partial<ServerFields>): void {
  form.setValues({ ...form.getValues(), ...fields }, { shouldDirty: true });
}

export function ServerAddressFields({ form }: { form: ServerForm }) {
  const { t } = useTranslation();
  const [host, portChoice, customPort, useTls] = useWatch({
    control: form.control,
    name: ['host', 'portChoice', 'customPort', 'useTls'],
  });
  const isCustomPort = portChoice === 'custom';
  const impliedTls = getImpliedTls(customPort);

  const splitHost = () => setServerFields(form, splitHostUrl(form.getValues()));

  /** A URL that is being typed is split only on blur, since its port may be incomplete. */
  function handleHostChange(text: string) {
    const isKeystroke = Math.abs(text.length - host.length) <= 1;
    if (!isKeystroke) splitHost();
  }

  return (
    <>
      <FormField
        form={form}
        name="host"
        nextField={isCustomPort ? 'customPort' : undefined}
        label={t('server.host')}
        hint={t('server.hostHint')}
        onChangeText={handleHostChange}
        onBlur={splitHost}
        {...INPUT_PRESETS.address}
      />
      <View style={styles.port}>
        <ThemedText variant="overline" aria-hidden>
          {t('server.port')}
        </ThemedText>
        <SegmentPicker
          label={t('server.port')}
          options={PORT_CHOICES.map((value) => ({
            value,
            label: value === 'custom' ? t('server.custom') : value,
          }))}
          value={portChoice}
          onChange={(value) => setServerFields(form, { portChoice: value })}
        />
        {!isCustomPort && <ThemedText variant="caption">{t('server.portHint')}</ThemedText>}
      </View>
      {isCustomPort && (
        <>
          <FormField
            form={form}
            name="customPort"
            label={t('server.customPort')}
            {...INPUT_PRESETS.port}
          />
          <ChoiceRow
            role="switch"
            icon="lock-closed-outline"
            title={t('server.useTls')}
            isChecked={impliedTls ?? useTls}
            disabled={impliedTls !== undefined}
            onChange={(isChecked) => setServerFields(form, { useTls: isChecked })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ port: { gap: SPACE.sm } });
