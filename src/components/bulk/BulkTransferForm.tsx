import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listTransferCandidates, type TransferCandidate } from '@/fleet/transferCandidates';
import { useGuestStore } from '@/stores/guestStore';

import { Button } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { Section } from '../Section';
import { TransferDialog } from '../sharing/TransferDialog';
import { ThemedText } from '../ThemedText';
import type { BulkFormProps } from './bulkFormProps';

export function BulkTransferForm({ ownedDeviceIds, onConfirm }: BulkFormProps) {
  const { t } = useTranslation();
  const { shares, isLoaded } = useGuestStore();
  const [selectedGuestId, setSelectedGuestId] = useState<string>();
  // A copy, since the transfer itself removes the guest from the candidates.
  const [candidateToConfirm, setCandidateToConfirm] = useState<TransferCandidate>();
  const candidates = listTransferCandidates(shares, ownedDeviceIds);
  const selectedCandidate = candidates.find(({ guestId }) => guestId === selectedGuestId);
  const panels = t('bulk.panelCount', { count: ownedDeviceIds.length });

  if (!isLoaded) return <LoadingView />;
  if (candidates.length === 0 && !candidateToConfirm) {
    return (
      <EmptyView
        icon="people-outline"
        title={t('sharing.guests.empty')}
        message={t('bulk.transfer.noGuests')}
      />
    );
  }
  return (
    <>
      <Section title={t('sharing.transfer.newOwner')}>
        <ThemedText tone="muted">{t('bulk.transfer.intro')}</ThemedText>
        {candidates.map(({ guestId, guestName, sharedCount }) => (
          <ChoiceRow
            key={guestId}
            role="radio"
            icon="person-outline"
            title={guestName}
            caption={t('bulk.transfer.coverage', { sharedCount, panels })}
            isChecked={guestId === selectedGuestId}
            onChange={() => setSelectedGuestId(guestId)}
          />
        ))}
      </Section>
      <Button
        label={t('sharing.transfer.confirm')}
        disabled={!selectedCandidate}
        requiresServer
        onPress={() => setCandidateToConfirm(selectedCandidate)}
      />
      {candidateToConfirm && (
        <TransferDialog
          name={t('bulk.panelCount', { count: candidateToConfirm.sharedCount })}
          guestName={candidateToConfirm.guestName}
          onConfirm={() => onConfirm({ type: 'transfer', guestId: candidateToConfirm.guestId })}
          onCancel={() => setCandidateToConfirm(undefined)}
        />
      )}
    </>
  );
}
