import { ChangeIdentifierScreen } from '@/components/account/ChangeIdentifierScreen';

export default function EmailRoute() {
  return <ChangeIdentifierScreen kind="email" />;
}
