import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RIGHT_NAMES, setRight } from '@/fleet/guestRights';
import { shareRequestSchema, type ShareRequest } from '@/shared/api/deviceOperations';
import { NO_RIGHTS } from '@/shared/rights';

import { ChoiceRow } from '../ChoiceRow';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { Section } from '../Section';
import { ExpiryField } from './ExpiryField';
import { RIGHT_ICONS } from './rightIcons';

const DEFAULT_REQUEST: ShareRequest = {
  identifier: '',
  rights: { ...NO_RIGHTS, canView: true },
  expiry: { type: 'never' },
};

interface Props {
  submitLabel: string;
  /** A rejection is shown above the button, and the input stays. */
  onSubmit: (request: ShareRequest) => Promise<unknown>;
}

/** The guest, rights and end of a share. Render it directly inside a `ScrollPage`. */
export function ShareForm({ submitLabel, onSubmit }: Props) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: shareRequestSchema,
    defaultValues: DEFAULT_REQUEST,
    confirmDiscard: true,
    onSubmit,
  });
  const { field: rights } = useController({ control: form.control, name: 'rights' });
  const { field: expiry } = useController({ control: form.control, name: 'expiry' });

  return (
    <>
      <FormField
        form={form}
        name="identifier"
        label={t('sharing.identifier')}
        hint={t('sharing.identifierHint')}
        {...INPUT_PRESETS.identifier}
        // Autofill would offer the owner's own login, and the rights below are still to be chosen.
        autoComplete="off"
        onSubmitEditing={undefined}
      />
      <Section title={t('sharing.rights.title')}>
        {RIGHT_NAMES.map((name) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            icon={RIGHT_ICONS[name]}
            title={t(`sharing.rights.${name}`)}
            caption={t(`sharing.rightHints.${name}`)}
            isChecked={rights.value[name]}
            onChange={(isGranted) => rights.onChange(setRight(rights.value, name, isGranted))}
          />
        ))}
      </Section>
      <Section title={t('sharing.expiry.title')}>
        <ExpiryField value={expiry.value ?? DEFAULT_REQUEST.expiry} onChange={expiry.onChange} />
      </Section>
      <SubmitButton form={form} label={submitLabel} requiresServer />
    </>
  );
}
