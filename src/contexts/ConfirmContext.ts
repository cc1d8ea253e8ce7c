import { createRequiredContext } from './createRequiredContext';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** `useConfirm()` returns a function that opens a dialog and resolves to whether the user confirmed. */
export const [ConfirmContext, useConfirm] =
  createRequiredContext<(request: ConfirmRequest) => Promise<boolean>>('ConfirmContext');
