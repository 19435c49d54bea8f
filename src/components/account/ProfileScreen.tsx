import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCloseScreen } from '@/navigation/useCloseScreen';
import { updateProfile } from '@/services/account/updateProfile';
import type { User } from '@/shared/documents/user';
import { companySchema, MAX_LENGTH, usernameSchema } from '@/shared/validation/text';
import { useProfileStore } from '@/stores/profileStore';
import { getUserId } from '@/stores/sessionStore';
import { showSuccessToast } from '@/stores/toastStore';

import { FormField } from '../form/FormField';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { LoadingView } from '../LoadingView';
import { ScrollPage } from '../page/ScrollPage';
import { UsernameField } from './UsernameField';

const schema = z.object({ username: usernameSchema, company: companySchema });

function ProfileForm({ profile }: { profile: User }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useValidatedForm({
    schema,
    defaultValues: { username: profile.username, company: profile.company ?? '' },
    confirmDiscard: true,
    async onSubmit({ username, company }) {
      await updateProfile(getUserId(), { username, company: company || null });
      showSuccessToast(t('common.saved'));
      closeScreen();
    },
  });
  return (
    <>
      <UsernameField form={form} name="username" nextField="company" />
      <FormField
        form={form}
        name="company"
        label={t('account.profile.company')}
        hint={t('account.profile.companyHint')}
        maxLength={MAX_LENGTH.company}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <SubmitButton form={form} label={t('common.save')} requiresServer />
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfileStore((state) => state.profile);
  return (
    <ScrollPage title={t('account.profile.title')}>
      {profile ? <ProfileForm profile={profile} /> : <LoadingView />}
    </ScrollPage>
  );
}
