import { ChangeIdentifierScreen } from '@/components/account/ChangeIdentifierScreen';

export default function PhoneRoute() {
  return <ChangeIdentifierScreen kind="phone" />;
}
