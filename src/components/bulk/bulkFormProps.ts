import type { BulkAction } from '@/shared/api/deviceOperations';

/** The props of the form that collects and confirms one kind of bulk action. */
export interface BulkFormProps {
  ownedDeviceIds: string[];
  /** Rejects if the action is refused for all devices. */
  onConfirm: (action: BulkAction) => Promise<void>;
}
